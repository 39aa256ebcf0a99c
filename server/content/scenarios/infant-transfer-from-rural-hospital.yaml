id: infant-transfer-from-rural-hospital
title: A wheezing infant, far away
setting: transport
outlineCode: DCJ.pediatric
caseText: >-
  Your transport team is sent to a rural hospital for a 3-month-old, 5-kg girl on the third day of RSV
  bronchiolitis. She was born at 35 weeks. The children's hospital is 2 hours away by road.
steps:
  - prompt: |
      She is alert and retracting, with crackles and wheezes on both sides. Thick mucus surrounds her cannula, which runs at 1 L/min.

      What do you do first?
    vitalSigns: { heartRate: 172, respiratoryRate: 68, spo2Percent: 88 }
    options:
      - text: Nebulize albuterol
        points: 0
        feedback: Her airways are narrowed by edema and debris, which albuterol does not treat.
        caseUpdate: Only her heart rate changes. Your partner suctions the nose.
      - text: Suction the nose
        points: 2
        feedback: A blocked nose adds work and keeps cannula oxygen from reaching her.
        caseUpdate: You clear a large amount of mucus, and air entry improves a little.
      - text: Percuss the chest
        points: -1
        feedback: Percussion tires an infant with bronchiolitis and does not help.
        caseUpdate: She cries and desaturates. Your partner suctions the nose.
      - text: Request a steroid
        points: 0
        feedback: Steroids do not change the course of bronchiolitis.
        caseUpdate: The transport physician declines. Your partner suctions the nose.
  - prompt: |
      With a clear nose and IV fluid running, she still has deep retractions and head bobbing.

      Which support do you choose?
    vitalSigns: { heartRate: 174, respiratoryRate: 70, spo2Percent: 89 }
    options:
      - text: Heated high flow at 25 L/min
        points: -1
        feedback: At 5 L/kg/min, the flow risks gastric distension and air leak.
        caseUpdate: She struggles and her abdomen swells. You turn down to 10 L/min.
      - text: A simple face mask at 6 L/min
        points: 0
        feedback: It may raise the saturation, but it does not reduce her work.
        caseUpdate: The head bobbing continues. You change to heated high flow at 10 L/min.
      - text: Heated high flow at 10 L/min
        points: 2
        feedback: A flow of 2 L/kg/min washes out dead space and reduces her work.
        caseUpdate: The SpO₂ rises to 94% on an FiO₂ of 0.40.
      - text: Dry cannula oxygen at 6 L/min
        points: -1
        feedback: Cold, dry gas at this flow injures the nose and thickens mucus.
        caseUpdate: Her nose plugs again. You change to heated high flow at 10 L/min.
  - prompt: |
      Her effort stays high, so the team moves up to nasal CPAP at 7 cm H₂O. The local nurse mentions that the monitor "kept alarming" overnight.

      What do you most need to find out before leaving?
    vitalSigns: { heartRate: 176, respiratoryRate: 66, spo2Percent: 92, bloodPressure: 82/48 }
    options:
      - text: Whether asthma runs in her family
        points: 0
        feedback: This has no bearing on the safety of the trip.
        caseUpdate: It does not. Your partner finds four apneic spells in the monitor's log.
      - text: Whether she had apnea or bradycardia
        points: 2
        feedback: Young and preterm infants with RSV are prone to apnea, which changes the airway plan.
        caseUpdate: The monitor's log shows four pauses with bradycardia.
      - text: Whether a second virus was detected
        points: 0
        feedback: Another virus would not change her support.
        caseUpdate: Only RSV was found. Your partner finds four apneic spells in the monitor's log.
      - text: Whether she can finish a full bottle
        points: -2
        feedback: Feeding in this much distress risks aspiration.
        caseUpdate: She chokes on the first sip. Your partner finds four apneic spells in the monitor's log.
  - prompt: |
      On CPAP she has two more apneic spells that need bag-mask breaths, and she is now lethargic. A capillary sample shows a pH of 7.18 and a PCO₂ of 74 mm Hg.

      What do you recommend?
    vitalSigns: { heartRate: 168, respiratoryRate: 30, spo2Percent: 89, bloodPressure: 80/46 }
    options:
      - text: Raise the FiO₂ to 1.0 and leave
        points: -1
        feedback: Oxygen would delay the alarms while the CO₂ kept rising.
        caseUpdate: Another spell follows, and she is intubated, at 10.5 cm.
      - text: Try nasal ventilation on the way
        points: 0
        feedback: It might be tried in an ICU, but failure on the road would be dangerous.
        caseUpdate: The transport physician asks for intubation first. The tube is secured at 10.5 cm.
      - text: Leave now and drive faster
        points: -2
        feedback: Speed cannot make 2 hours of recurrent apnea safe.
        caseUpdate: She stops breathing at the door and is brought back to be intubated, at 10.5 cm.
      - text: Intubate before leaving
        points: 2
        feedback: CPAP has failed, and a hospital room is safer for intubation than a roadside.
        caseUpdate: A cuffed tube is placed and confirmed at 10.5 cm at the lip.
  - prompt: |
      On the transport ventilator her VT is 35 mL at 30/min. Someone has fitted an adult heat and moisture exchanger and a flex tube. The PETCO₂ climbs, and its baseline stays above zero.

      What do you do?
    vitalSigns: { heartRate: 166, respiratoryRate: 30, spo2Percent: 94, bloodPressure: 84/48 }
    options:
      - text: Raise the VT to 75 mL
        points: -2
        feedback: This is 15 mL/kg, which injures the lungs to overcome an equipment error.
        caseUpdate: The pressure alarm sounds. Your partner fits infant parts and restores the VT.
      - text: Recalibrate the capnometer
        points: 0
        feedback: The monitor is right, and the cause is in plain view.
        caseUpdate: The reading is unchanged until your partner fits infant parts.
      - text: Raise the rate to 60/min
        points: -1
        feedback: Faster breaths still move mostly dead space gas, and they trap air.
        caseUpdate: The CO₂ stays high until your partner fits infant parts and restores the rate.
      - text: Change to infant-sized fittings
        points: 2
        feedback: The adult parts hold more than her whole tidal volume, so she is rebreathing.
        caseUpdate: The baseline returns to zero, and the PETCO₂ falls to 50 mm Hg.
  - prompt: |
      An hour into the drive, the PIP rises from 24 to 38 cm H₂O. Both sides of the chest move poorly, and she is hard to bag with 100% oxygen. The tube is unkinked at 10.5 cm, and a small, sloping capnogram is present.

      What do you do next?
    vitalSigns: { heartRate: 180, respiratoryRate: 30, spo2Percent: 84, bloodPressure: 86/50 }
    options:
      - text: Replace the ventilator circuit
        points: -1
        feedback: She is hard to bag off the ventilator, so the circuit is not at fault.
        caseUpdate: Her heart rate dips before your partner suctions out a plug. She then recovers.
      - text: Decompress the right chest
        points: -2
        feedback: Symmetric movement and a steady blood pressure argue against tension.
        caseUpdate: Your partner stops you and suctions out a plug. She recovers before arrival.
      - text: Pull the tube and use a mask
        points: 0
        feedback: That is the next step only if suction cannot open the tube.
        caseUpdate: Your partner tries suction first and clears a plug. She arrives stable.
      - text: Pass a suction catheter
        points: 2
        feedback: Displacement and equipment failure are unlikely, so obstruction is next to check.
        caseUpdate: You remove a thick plug, and the PIP returns to 24 cm H₂O. She arrives stable.
