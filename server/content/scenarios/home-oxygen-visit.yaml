id: home-oxygen-visit
title: A home oxygen visit
setting: homeCare
outlineCode: DCJ.chronicLung
caseText: >-
  You are visiting a 73-year-old woman with severe COPD, three weeks after she left the
  hospital on oxygen. Her prescription is 2 L/min continuously, with titration allowed to an
  SpO₂ of 88 to 92% at rest and at least 90% with activity. She lives with her son and says
  that she has been more tired since yesterday.
steps:
  - prompt: |
      She is seated, alert and speaking in full sentences. Her cannula is in place, and the
      concentrator is running in the next room with its float at 2 L/min.

      What should you do first?
    vitalSigns: { heartRate: 98, respiratoryRate: 22, spo2Percent: 85, bloodPressure: 138/82 }
    options:
      - text: Turn the concentrator up to 5 L/min
        points: -1
        feedback: Changing the dose before finding the cause may fail, and may later leave her on too much oxygen.
        caseUpdate: Her SpO₂ does not move. You return to 2 L/min, examine her and test the cannula.
      - text: Perform spirometry to look for an exacerbation
        points: -1
        feedback: Forced maneuvers do not diagnose an exacerbation, and they delay treatment of her hypoxemia.
        caseUpdate: She is too winded to finish. You examine her and test the cannula.
      - text: Examine her and check for flow at the prongs
        points: 2
        feedback: A low saturation can come from the patient or the equipment, and both can be checked in a minute.
        caseUpdate: You listen to her chest, then hold the prongs in a glass of water.
      - text: Call an ambulance to take her to the hospital
        points: 0
        feedback: She is not in distress, and a quick assessment may find something that you can correct.
        caseUpdate: She asks you to check the machine before calling. You examine her and test the cannula.
  - prompt: |
      She is afebrile, with quiet breath sounds and her usual sputum. The prongs make no bubbles in
      water. She mentions that her son refilled the humidifier bottle yesterday.

      What is your next action?
    vitalSigns: { heartRate: 98, respiratoryRate: 22, spo2Percent: 85, bloodPressure: 138/82 }
    options:
      - text: Take the humidifier apart to inspect it
        points: 1
        feedback: This is the likely fault, but she stays hypoxemic while you work.
        caseUpdate: The lid is jammed, so you start her on the backup cylinder while you free it.
      - text: Put her on the backup cylinder
        points: 2
        feedback: Restore oxygen first. The fault can then be traced without hurry.
        caseUpdate: With a spare cannula on the cylinder, her SpO₂ climbs.
      - text: Coach pursed-lip breathing and recheck
        points: -1
        feedback: A breathing technique cannot replace the oxygen that she is not receiving.
        caseUpdate: Her SpO₂ stays at 85% until you start the backup cylinder.
      - text: Order a replacement concentrator
        points: 0
        feedback: The machine may be sound, and delivery will take hours.
        caseUpdate: The supplier offers an evening delivery. You start the backup cylinder and look at the machine.
  - prompt: |
      The humidifier lid was cross-threaded. Once it is reseated, 2 L/min reaches the end of the
      tubing. The concentrator also stands against a curtain and has a dusty filter, so you move it
      and clean the filter.

      Which check matters most before she goes back on it?
    vitalSigns: { heartRate: 86, respiratoryRate: 18, spo2Percent: 91, bloodPressure: 134/80 }
    options:
      - text: Confirm that the float still reads 2
        points: 0
        feedback: The float looked normal even when she was receiving nothing.
        caseUpdate: It reads 2, as it did before. You decide to analyze the output.
      - text: Measure the temperature of the water
        points: 0
        feedback: An unheated humidifier's temperature has no bearing on the oxygen dose.
        caseUpdate: The water is cool, as expected. You then analyze the output.
      - text: Analyze the oxygen concentration
        points: 2
        feedback: Normal flow does not prove that the gas is oxygen-rich, especially after a blocked inlet.
        caseUpdate: You attach your analyzer to the outlet.
      - text: Read the hour meter
        points: 1
        feedback: This shows adherence, but not whether the machine is working.
        caseUpdate: The meter shows about 23 hours of use a day. You then analyze the output.
  - prompt: |
      The output is 94% oxygen, and her resting SpO₂ on it is 91%. She says that she has stopped
      walking to the mailbox. After 2 minutes of walking on 2 L/min, her SpO₂ is 84% with a good
      signal. She has no chest pain.

      What should you do?
    vitalSigns: { heartRate: 112, respiratoryRate: 26, spo2Percent: 84, bloodPressure: 148/84 }
    options:
      - text: Advise her to avoid walking outdoors
        points: -1
        feedback: Inactivity worsens dyspnea and leaves the underdosing uncorrected.
        caseUpdate: She says that she does not want to live in a chair. You repeat the walk at higher flows.
      - text: Set 4 L/min for use both day and night
        points: -1
        feedback: Her resting dose is correct. Excess oxygen during sleep may raise her PaCO₂.
        caseUpdate: At rest her SpO₂ reaches 97%. You return to 2 L/min and test higher flows during walking only.
      - text: Record the result for her next clinic visit
        points: 0
        feedback: The finding is useful, but she would desaturate daily until then.
        caseUpdate: Her appointment is weeks away, so you repeat the walk at higher flows.
      - text: Rest, then repeat the walk at a higher flow
        points: 2
        feedback: The prescription allows titration, and only a repeat walk shows which flow is enough.
        caseUpdate: She recovers in 2 minutes, and you repeat the walk at 3 and then 4 L/min.
  - prompt: |
      She holds 91% while walking on 4 L/min, and you write down both settings. Back in the living
      room, you notice a scorch mark on her tubing. She admits to smoking two cigarettes a day with
      the cannula pushed onto her forehead, and is not yet ready to quit.

      What must she do before any cigarette?
    vitalSigns: { heartRate: 88, respiratoryRate: 18, spo2Percent: 91, bloodPressure: 134/80 }
    options:
      - text: Lay the running cannula on the arm of her chair
        points: -2
        feedback: Oxygen saturates upholstery, which can then ignite from an ember.
        caseUpdate: 'You find a burn hole in the cushion and correct the advice: oxygen off, wait, and go outside.'
      - text: Shut off the oxygen, wait and go outdoors
        points: 2
        feedback: Oxygen lingers in hair and clothing. She should remove the cannula, shut off the supply, wait at least 10 minutes and go outside. This lowers the risk of fire but does not make smoking safe.
        caseUpdate: She and her son repeat the steps back to you. She agrees to talk about quitting at your next visit.
      - text: Turn the flow down to 1 L/min
        points: -2
        feedback: Any flow can feed a flash fire along the cannula.
        caseUpdate: 'Her son says that the scorch happened at a low flow. You correct the advice: oxygen off, wait, and go outside.'
      - text: Place a fire extinguisher within her reach
        points: 0
        feedback: An extinguisher is sensible but will not prevent a facial burn.
        caseUpdate: Her son fetches one. You add that she must shut off the oxygen, wait and go outside.
  - prompt: |
      You replace the tubing, fit a firebreak valve, test the smoke alarms and arrange a full
      backup cylinder. You will report the smoking and the new walking flow to her prescriber
      today. She asks whether she will need oxygen for life.

      What follow-up should you recommend?
    vitalSigns: { heartRate: 82, respiratoryRate: 18, spo2Percent: 91, bloodPressure: 132/78 }
    options:
      - text: No retesting, since the need is permanent
        points: -1
        feedback: Many patients no longer qualify after they recover.
        caseUpdate: Her prescriber reads your report and orders room-air testing.
      - text: Room-air testing 2 to 3 months after discharge
        points: 2
        feedback: Hypoxemia found during an exacerbation often improves, so the need is reassessed once she is stable.
        caseUpdate: You book the test and request a referral to pulmonary rehabilitation. She walks you to the mailbox.
      - text: Stopping the oxygen on days when she feels well
        points: -2
        feedback: She was at 85% today with only mild fatigue, so symptoms are a poor guide.
        caseUpdate: Her prescriber calls to tell her to continue the oxygen until she is retested.
      - text: Overnight oximetry on oxygen next week
        points: 0
        feedback: This can check her night dose but cannot show whether she still needs oxygen.
        caseUpdate: The night recording is satisfactory, and her prescriber adds a room-air test.
