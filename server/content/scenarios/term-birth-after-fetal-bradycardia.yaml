id: term-birth-after-fetal-bradycardia
title: Called to a delivery
setting: other
outlineCode: DCJ.neonatal
caseText: >-
  You are called to an emergency cesarean at 40 weeks for fetal bradycardia. The fluid is stained with
  meconium, there has been no bleeding, and the estimated weight is 3.5 kg. You will manage the airway.
steps:
  - prompt: |
      The infant is brought to the warmer limp, wet and not breathing.

      What do you do first?
    vitalSigns: { respiratoryRate: 0 }
    options:
      - text: Dry, stimulate and position the airway
        points: 2
        feedback: The initial steps take seconds, limit heat loss and start many infants breathing.
        caseUpdate: The wet linen is removed and the head is placed in the sniffing position.
      - text: Hold free-flow oxygen near the face
        points: -1
        feedback: An apneic infant cannot draw oxygen in.
        caseUpdate: The color does not change. The nurse dries, stimulates and positions the infant.
      - text: Intubate and suction below the vocal cords
        points: -1
        feedback: Routine tracheal suction for meconium delays ventilation without improving outcomes.
        caseUpdate: Little is recovered in 40 seconds. The nurse then dries and positions the infant.
      - text: Attach an oximeter and await a reading
        points: 0
        feedback: Oximetry will be needed, but a signal can take more than a minute.
        caseUpdate: No reading appears. The nurse dries, stimulates and positions the infant.
  - prompt: |
      After the initial steps the infant is still apneic. The mouth is clear, and the heart rate is 70/min.

      What do you do next?
    vitalSigns: { heartRate: 70, respiratoryRate: 0 }
    options:
      - text: Apply mask CPAP at 5 cm H₂O
        points: -1
        feedback: CPAP gives no breaths to an apneic infant.
        caseUpdate: The heart rate drifts down, and the leader asks you to start breaths.
      - text: Ventilate by mask with 100% oxygen
        points: 0
        feedback: Ventilation is right, but starting with pure oxygen adds oxidative injury.
        caseUpdate: You begin T-piece breaths, and the team leader turns the blender to 21%.
      - text: Ventilate by mask with air
        points: 2
        feedback: Lung inflation is the priority, and a term infant starts on 21% oxygen.
        caseUpdate: You begin T-piece breaths while a sensor is placed on the right hand.
      - text: Rub the back for 30 more seconds
        points: -2
        feedback: Apnea that persists after brief stimulation responds only to ventilation.
        caseUpdate: The infant grows paler, and the leader asks you to start breaths.
  - prompt: |
      After 20 seconds of breaths at 25/5 cm H₂O, the heart rate is 54/min. The chest is not moving.

      What do you do now?
    vitalSigns: { heartRate: 54 }
    options:
      - text: Reapply the mask and reposition the head
        points: 2
        feedback: A leak or a blocked airway explains most failed mask ventilation.
        caseUpdate: The chest moves only slightly, so you work through the remaining corrective steps.
      - text: Turn the pressure straight to 50 cm H₂O
        points: -2
        feedback: Pressure goes up in steps, to no more than 40 cm H₂O at term.
        caseUpdate: Gas escapes around the mask and the stomach swells. The team starts corrective steps.
      - text: Speed up the breaths to 80 a minute
        points: -1
        feedback: More breaths are of no use when none reaches the lungs.
        caseUpdate: The chest stays still, and the leader calls for corrective steps.
      - text: Start chest compressions, three to each breath
        points: -1
        feedback: Compressions cannot help until there is air in the lungs.
        caseUpdate: Nothing improves. The leader stops compressions and calls for corrective steps.
  - prompt: |
      Mask ventilation remains poor despite the corrective steps. A 3.5-mm endotracheal tube is inserted.

      How do you confirm that it is in the trachea?
    vitalSigns: { heartRate: 50 }
    options:
      - text: Look for mist in the tube
        points: 0
        feedback: Mist can also appear with an esophageal tube.
        caseUpdate: The tube fogs. A colleague adds a CO₂ detector, which turns yellow.
      - text: Call for a chest radiograph
        points: -1
        feedback: Placement must be known within seconds.
        caseUpdate: Radiology is 10 minutes away. A colleague adds a CO₂ detector, which turns yellow.
      - text: Listen in both axillae
        points: 1
        feedback: This helps judge depth, but sounds carry easily from a newborn's esophagus.
        caseUpdate: The sounds are equal. A colleague adds a CO₂ detector, which turns yellow.
      - text: Check for exhaled CO₂
        points: 2
        feedback: Exhaled CO₂ and a rising heart rate are the main signs of tracheal placement.
        caseUpdate: The detector turns yellow, and the chest rises with equal breath sounds.
  - prompt: |
      The chest has moved well for 30 seconds. The ECG shows a heart rate of 48/min, and the oximeter has no signal.

      What do you recommend?
    vitalSigns: { heartRate: 48, respiratoryRate: 40 }
    options:
      - text: Compressions at 15:2 with 21% oxygen
        points: -1
        feedback: A newborn needs more breaths than this, and oxygen goes to 100% with compressions.
        caseUpdate: The leader corrects the ratio and the oxygen. An umbilical catheter is placed.
      - text: Tracheal epinephrine before anything else
        points: -1
        feedback: The drug cannot reach the heart without blood flow.
        caseUpdate: The leader defers the dose and starts compressions with 100% oxygen.
      - text: Ventilation alone for another 2 minutes
        points: -2
        feedback: The heart is now too depressed to recover on ventilation alone.
        caseUpdate: The rate falls to 40/min, and the team starts compressions with 100% oxygen.
      - text: Compressions at 3:1 with 100% oxygen
        points: 2
        feedback: The rate is below 60/min despite effective ventilation.
        caseUpdate: A colleague compresses with two thumbs while an umbilical catheter is placed.
  - prompt: |
      After 60 seconds of compressions the heart rate is 50/min. Breath sounds are equal, and an umbilical venous catheter is ready.

      What do you recommend giving through it?
    vitalSigns: { heartRate: 50, respiratoryRate: 30 }
    options:
      - text: Epinephrine, 0.07 mg
        points: 2
        feedback: This is 0.02 mg/kg, or 0.7 mL of the 0.1 mg/mL solution.
        caseUpdate: The dose is given and flushed while compressions continue.
      - text: Normal saline, 35 mL
        points: 0
        feedback: Volume is for suspected blood loss, and there has been none.
        caseUpdate: The leader holds the saline and orders 0.07 mg of epinephrine.
      - text: Sodium bicarbonate, 7 mEq
        points: -1
        feedback: Bicarbonate adds CO₂ and does not restore coronary perfusion.
        caseUpdate: The leader declines and orders 0.07 mg of epinephrine.
      - text: Epinephrine, 0.7 mg
        points: -2
        feedback: This confuses the volume with the dose and is ten times too much.
        caseUpdate: The nurse catches the error on read-back and gives 0.07 mg.
  - prompt: |
      The heart rate climbs and compressions stop. At 12 minutes the infant is pink but limp, and is still ventilated with 100% oxygen.

      What do you do before moving to the NICU?
    vitalSigns: { heartRate: 152, respiratoryRate: 40, spo2Percent: 100 }
    options:
      - text: Wean the oxygen by oximetry
        points: 2
        feedback: The target is now 85 to 95%. Hyperoxia adds to the injury from asphyxia.
        caseUpdate: The SpO₂ settles at 94% on 30% oxygen. The infant leaves to be assessed for cooling.
      - text: Hyperventilate to clear the acidosis
        points: -2
        feedback: Hypocapnia reduces blood flow to an injured brain.
        caseUpdate: The first PaCO₂ is 22 mm Hg. The NICU reduces support and assesses the infant for cooling.
      - text: Keep 100% oxygen for an hour
        points: -1
        feedback: A saturation of 100% can hide a very high PaO₂.
        caseUpdate: The first PaO₂ is 290 mm Hg. The NICU weans the oxygen and assesses the infant for cooling.
      - text: Turn the warmer to full power
        points: -2
        feedback: Overheating worsens hypoxic-ischemic brain injury.
        caseUpdate: The infant arrives at 38.2 °C. The NICU removes the heat and assesses the infant for cooling.
