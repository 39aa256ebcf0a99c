id: copd-on-the-ventilator
title: COPD on the ventilator
setting: ICU
outlineCode: DCJ.chronicLung
caseText: >-
  A 68-year-old man with severe COPD has just been intubated after becoming unresponsive on
  bilevel ventilation. His predicted body weight is 70 kg. When he was well, his pH was 7.38,
  PaCO₂ 58 mm Hg and HCO₃⁻ 33 mEq/L.
steps:
  - prompt: |
      Tube position is confirmed. His last gas showed pH 7.22, PaCO₂ 88 mm Hg and HCO₃⁻ 35 mEq/L.
      He is sedated, and you are setting volume assist-control.

      Which tidal volume and rate should you choose?
    vitalSigns: { heartRate: 108, respiratoryRate: 14, spo2Percent: 92, bloodPressure: 124/72 }
    options:
      - text: 280 mL at 12/min
        points: -1
        feedback: At 4 mL/kg and this rate, too little of each minute's ventilation reaches the alveoli.
        caseUpdate: His PETCO₂ climbs. The settings are changed to 500 mL at 14/min before a chest CT.
      - text: 500 mL at 14/min
        points: 2
        feedback: About 7 mL/kg at a modest rate lowers the PaCO₂ gradually and leaves time to exhale.
        caseUpdate: Expiratory flow just reaches zero before each breath. He is taken for a chest CT.
      - text: 500 mL at 28/min
        points: -1
        feedback: A high rate leaves obstructed lungs too little time to empty.
        caseUpdate: He traps air, and the rate is cut to 14/min before a chest CT.
      - text: 850 mL at 18/min
        points: -2
        feedback: This is 12 mL/kg, which risks severe hyperinflation and lung injury.
        caseUpdate: Pressures soar. The settings are changed to 500 mL at 14/min before a chest CT.
  - prompt: |
      On the way back from CT, a colleague bags him at about 30/min. His blood pressure falls and
      the bag grows stiff. The trachea is midline, and breath sounds are faint but equal.

      What should you do first?
    vitalSigns: { heartRate: 128, respiratoryRate: 30, spo2Percent: 90, bloodPressure: 72/44 }
    options:
      - text: Bag faster with larger breaths
        points: -2
        feedback: More ventilation traps more gas and can cause cardiac arrest.
        caseUpdate: His pulse fades. The physician disconnects the bag, and it returns.
      - text: Assist with needle decompression
        points: -2
        feedback: Equal sounds and a midline trachea favor air trapping. Try a brief disconnection before a needle.
        caseUpdate: As the kit is opened, the physician disconnects the bag. A long exhalation restores the pressure.
      - text: Disconnect the bag and let him exhale
        points: 2
        feedback: Stacked breaths are blocking venous return. A pause both tests for this and treats it.
        caseUpdate: Air escapes for many seconds, and his blood pressure recovers.
      - text: Ask for a rapid fluid bolus
        points: 0
        feedback: Fluid may help a little, but the cause is pressure in the chest.
        caseUpdate: Little changes until the bag is disconnected and he exhales.
  - prompt: |
      He is back on 500 mL at 14/min with a constant flow of 40 L/min and a PEEP of 5 cm H₂O. PIP
      is 40 and Pplat is 24 cm H₂O. He is wheezing and makes no efforts, and total PEEP is 12 cm
      H₂O.

      What should you recommend along with a bronchodilator?
    vitalSigns: { heartRate: 102, respiratoryRate: 14, spo2Percent: 91, bloodPressure: 112/68 }
    options:
      - text: Raise the inspiratory flow
        points: 2
        feedback: A shorter inspiration lengthens exhalation. PIP may rise, but Pplat is what reflects lung distention.
        caseUpdate: With the bronchodilator and a flow of 70 L/min, total PEEP falls to 7 cm H₂O.
      - text: Lower the flow to reduce PIP
        points: -1
        feedback: PIP would fall, but the longer inspiration would trap more gas.
        caseUpdate: Total PEEP climbs to 14 cm H₂O, then falls once the flow is raised.
      - text: Raise the PEEP to 15 cm H₂O
        points: -2
        feedback: PEEP above his total PEEP adds to the hyperinflation.
        caseUpdate: Pplat rises and blood pressure dips. PEEP is restored and the flow is raised.
      - text: Add an inspiratory pause
        points: -1
        feedback: A pause on every breath takes time away from exhalation.
        caseUpdate: Trapping worsens. The pause is removed and the flow is raised.
  - prompt: |
      The wheeze clears overnight, and someone raises the rate to 20/min. The morning gas shows pH
      7.52, PaCO₂ 42 mm Hg, PaO₂ 60 mm Hg and HCO₃⁻ 33 mEq/L on an FiO₂ of 0.30. He is not
      triggering.

      What should you recommend?
    vitalSigns: { heartRate: 94, respiratoryRate: 20, spo2Percent: 92, bloodPressure: 122/70 }
    options:
      - text: Give acetazolamide
        points: -1
        feedback: His HCO₃⁻ is at its usual level. The ventilator caused the alkalemia.
        caseUpdate: The physician declines and lowers the rate, and his pH recovers.
      - text: Lower the set rate
        points: 2
        feedback: His usual PaCO₂ is 58 mm Hg. Returning toward it corrects the pH and restores his drive.
        caseUpdate: At 15/min his pH settles at 7.39, and he begins to trigger.
      - text: Raise the FiO₂ to 0.50
        points: -1
        feedback: His saturation is on target, and oxygen does not address the pH.
        caseUpdate: SpO₂ reaches 99%. The FiO₂ is turned back down and the rate is lowered.
      - text: Keep these settings
        points: -1
        feedback: His kidneys would excrete the bicarbonate that he needs to breathe unaided.
        caseUpdate: He stays apneic and alkalemic until the rate is lowered on rounds.
  - prompt: |
      On day 3 he is awake, afebrile and off sedation, with a strong cough and few secretions. On
      an FiO₂ of 0.30 and a PEEP of 5 cm H₂O, pH is 7.39, PaCO₂ 56 mm Hg and HCO₃⁻ 33 mEq/L.

      What should you recommend now?
    vitalSigns: { heartRate: 86, respiratoryRate: 16, spo2Percent: 91, bloodPressure: 128/74 }
    options:
      - text: An early tracheostomy
        points: -1
        feedback: He has not yet had one chance to breathe unaided.
        caseUpdate: The team declines and starts a breathing trial.
      - text: A spontaneous breathing trial
        points: 2
        feedback: The cause has improved, his gas is at baseline, and he needs little oxygen.
        caseUpdate: He begins a trial on a pressure support of 5 cm H₂O.
      - text: Waiting for a normal PaCO₂
        points: -1
        feedback: He does not have a normal PaCO₂ even when well.
        caseUpdate: The intensivist points to his baseline and orders a breathing trial.
      - text: Gradual weaning with SIMV
        points: -1
        feedback: Stepwise rate reduction takes longer than daily breathing trials.
        caseUpdate: A day is lost before the team orders a breathing trial.
  - prompt: |
      After 60 minutes he is calm, with a VT of 390 mL and no accessory muscle use. His pH is 7.37,
      PaCO₂ 59 mm Hg and HCO₃⁻ 33 mEq/L.

      What should you recommend?
    vitalSigns: { heartRate: 92, respiratoryRate: 22, spo2Percent: 91, bloodPressure: 134/76 }
    options:
      - text: Extubate to a high-flow nasal cannula
        points: 1
        feedback: High flow helps, but bilevel support has the stronger evidence in hypercapnic COPD.
        caseUpdate: His PaCO₂ edges up that evening, and bilevel ventilation is added.
      - text: Extubate directly to bilevel ventilation
        points: 2
        feedback: He has passed, but age, COPD and hypercapnia put him at high risk. Preventive support lowers that risk.
        caseUpdate: He is extubated to a mask and tolerates it well.
      - text: Extubate to a standard nasal cannula
        points: 0
        feedback: Waiting for distress gives up the benefit of preventive support.
        caseUpdate: The intensivist adds bilevel ventilation before he tires.
      - text: Resume full support for another day
        points: -1
        feedback: He has passed the trial, and more ventilator time adds risk.
        caseUpdate: He passes again the next morning and is extubated to bilevel ventilation.
  - prompt: |
      The day after extubation he is alert and eating between mask sessions. You find his nasal
      cannula running at 5 L/min.

      What should you do?
    vitalSigns: { heartRate: 84, respiratoryRate: 16, spo2Percent: 99, bloodPressure: 126/74 }
    options:
      - text: Leave the flow as it is
        points: -1
        feedback: An SpO₂ of 99% offers him no benefit and risks CO₂ retention.
        caseUpdate: He becomes sleepy and needs extra mask time. He recovers on 1 L/min.
      - text: Remove the oxygen and return in 4 hours
        points: -1
        feedback: Stopping without watching risks hypoxemia.
        caseUpdate: His SpO₂ falls to 84%, and the nurse restarts oxygen at 1 L/min.
      - text: Draw a blood gas before any change
        points: 0
        feedback: He is alert, and the oximeter already shows that the flow is too high.
        caseUpdate: His PaCO₂ is slightly up. The flow is cut to 1 L/min, and he does well.
      - text: Titrate the flow to an SpO₂ of 88 to 92%
        points: 2
        feedback: Excess oxygen can raise his PaCO₂ again.
        caseUpdate: He holds 90% on 1 L/min and leaves the ICU the next day.
