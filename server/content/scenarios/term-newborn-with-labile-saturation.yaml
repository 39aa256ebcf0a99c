id: term-newborn-with-labile-saturation
title: A newborn who stays blue
setting: NICU
outlineCode: DCJ.neonatal
caseText: >-
  A 3.8-kg boy was born at 41 weeks through thick meconium. At 5 hours he is ventilated with 100% oxygen
  and has received surfactant and antibiotics. The radiograph shows patchy opacities, expansion to the
  ninth rib and a well-placed tube.
steps:
  - prompt: |
      His SpO₂, measured on a foot, plunges with every diaper change and recovers slowly. Breath sounds are equal and the tube is clear.

      What do you check first?
    vitalSigns: { heartRate: 164, respiratoryRate: 50, spo2Percent: 80, bloodPressure: 62/40 }
    options:
      - text: The PO₂ of a heel-stick sample
        points: -1
        feedback: Capillary PO₂ is unreliable, and pain provokes another spell.
        caseUpdate: He desaturates with the lancet. The nurse adds a sensor to the right hand.
      - text: The return from a saline lavage
        points: -2
        feedback: Lavage of a clear tube causes hypoxia and pulmonary vasoconstriction.
        caseUpdate: The SpO₂ falls to 60%. As he recovers, a sensor is added to the right hand.
      - text: Right hand and foot SpO₂ together
        points: 2
        feedback: A gap reveals right-to-left ductal shunting without disturbing him.
        caseUpdate: You add a second sensor, and both show strong signals.
      - text: Left and right foot SpO₂ together
        points: 0
        feedback: Both feet are postductal, so they will agree.
        caseUpdate: The readings match. The nurse moves one sensor to the right hand.
  - prompt: |
      The right hand reads 91% and the foot 78%.

      Which test do you recommend?
    vitalSigns: { heartRate: 166, respiratoryRate: 50, spo2Percent: 91, bloodPressure: 62/40 }
    options:
      - text: Echocardiogram
        points: 2
        feedback: It confirms pulmonary hypertension and excludes defects that nitric oxide could worsen.
        caseUpdate: The cardiologist scans him at the bedside.
      - text: Chest transillumination
        points: 0
        feedback: Equal breath sounds and a steady blood pressure make a large pneumothorax unlikely.
        caseUpdate: Neither side glows, and an echocardiogram follows.
      - text: CT pulmonary angiogram
        points: -2
        feedback: Embolism is very unlikely, and the trip would be dangerous.
        caseUpdate: The neonatologist orders a bedside echocardiogram instead.
      - text: Four-limb blood pressures
        points: 1
        feedback: These may suggest an arch obstruction, but cannot exclude one while the ductus is open.
        caseUpdate: The pressures are similar, and an echocardiogram follows.
  - prompt: |
      The heart is normally formed and contracts well, with very high pulmonary pressure. The pH is 7.21, PaCO₂ 62 mm Hg and HCO₃⁻ 24 mEq/L. Exhaled VT is 13 mL, and expiratory flow reaches zero.

      What do you recommend for the acidosis?
    vitalSigns: { heartRate: 168, respiratoryRate: 50, spo2Percent: 87, bloodPressure: 61/39 }
    options:
      - text: Raise the VT to about 20 mL
        points: 2
        feedback: He is getting only 3.4 mL/kg. A normal PaCO₂ removes one cause of pulmonary vasoconstriction.
        caseUpdate: The chest moves better, and the PaCO₂ begins to fall.
      - text: Raise the rate to 80/min
        points: -1
        feedback: Airways narrowed by meconium need time to empty.
        caseUpdate: Gas trapping appears. The rate is restored and the VT raised to 20 mL.
      - text: Raise the VT to about 40 mL
        points: -2
        feedback: More than 10 mL/kg risks an air leak, and hypocapnia harms the brain.
        caseUpdate: The pressure alarm sounds, and the team settles on 20 mL.
      - text: Infuse sodium bicarbonate
        points: -1
        feedback: This acidosis is respiratory, and bicarbonate generates more CO₂.
        caseUpdate: The neonatologist asks for a VT of 20 mL instead.
  - prompt: |
      He is sedated, and the PaCO₂ is now 43 mm Hg. The PaO₂ is 50 mm Hg on an FiO₂ of 1.0, with a mean airway pressure of 15 cm H₂O.

      What do you recommend next?
    vitalSigns: { heartRate: 158, respiratoryRate: 50, spo2Percent: 88, bloodPressure: 63/41 }
    options:
      - text: Inhaled nitric oxide at 20 ppm
        points: 2
        feedback: The oxygenation index is 1.0 × 15 × 100 ÷ 50 = 30, with lungs that are already expanded.
        caseUpdate: Within 20 minutes the saturation rises and the gap narrows.
      - text: A PEEP increase of 6 cm H₂O
        points: -2
        feedback: Overdistending expanded lungs compresses their vessels.
        caseUpdate: His blood pressure dips. The PEEP is restored, and he responds to nitric oxide at 20 ppm.
      - text: Immediate ECMO cannulation
        points: 0
        feedback: Alert the ECMO team, but an index of 30 warrants a trial of nitric oxide first.
        caseUpdate: The ECMO team advises nitric oxide at 20 ppm, and he responds.
      - text: Inhaled nitric oxide at 80 ppm
        points: -1
        feedback: This dose adds methemoglobin and NO₂ with little extra effect.
        caseUpdate: The order is written for 20 ppm, and he responds.
  - prompt: |
      That night, during a circuit change, a colleague ventilates him with a bag on a wall oxygen flowmeter. The chest rises equally, but the SpO₂ falls from 96% to 70%.

      What do you do?
    vitalSigns: { heartRate: 178, respiratoryRate: 50, spo2Percent: 70, bloodPressure: 56/36 }
    options:
      - text: Feed the bag from the nitric oxide system
        points: 2
        feedback: Even a brief interruption can cause rebound pulmonary hypertension.
        caseUpdate: The saturation recovers within 2 minutes.
      - text: Suction the endotracheal tube
        points: -1
        feedback: Good chest rise shows an open tube, and suction worsens the vasoconstriction.
        caseUpdate: Nothing is recovered. He improves once nitric oxide is restored.
      - text: Squeeze the bag harder and faster
        points: -2
        feedback: Ventilation is adequate, and force risks a pneumothorax.
        caseUpdate: He stays blue until the bag is connected to the nitric oxide system.
      - text: Send blood for a methemoglobin level
        points: 0
        feedback: Methemoglobin rises over hours and would not explain this timing.
        caseUpdate: Your colleague notices the missing nitric oxide and restores it. The level is 1%.
  - prompt: |
      By day 4 the FiO₂ is 0.40, the hand and foot readings match, and nitric oxide has been weaned to 5 ppm.

      How do you continue?
    vitalSigns: { heartRate: 136, respiratoryRate: 42, spo2Percent: 96, bloodPressure: 68/44 }
    options:
      - text: Stop now, directly from 5 ppm
        points: -1
        feedback: Rebound is most likely when the last few ppm are removed at once.
        caseUpdate: The saturation gap returns. The gas is restarted and weaned slowly the next day.
      - text: Stop the gas and change to air
        points: -2
        feedback: Removing two pulmonary vasodilators together invites a crisis.
        caseUpdate: He desaturates severely and needs 2 more days before a gradual wean succeeds.
      - text: Hold at 5 ppm for another week
        points: 0
        feedback: The pulmonary hypertension has resolved, so this only prolongs treatment.
        caseUpdate: The team weans by 1 ppm at a time, and he does well.
      - text: Step down to 1 ppm, then stop
        points: 2
        feedback: Small final steps, with a brief rise in FiO₂ at the end, limit rebound.
        caseUpdate: He comes off nitric oxide smoothly and is extubated 2 days later.
