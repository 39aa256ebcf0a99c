id: motorcycle-crash
title: Motorcycle crash
setting: ED
outlineCode: DCJ.trauma
caseText: >-
  A 58-year-old man arrives after his motorcycle struck a barrier. He wore a helmet, is
  alert and speaks in short phrases. His left chest is bruised. He is on a nonrebreathing
  mask, with his neck immobilized.
steps:
  - prompt: |
      His airway is clear, but his breathing is labored. The team leader asks you to assess it
      while intravenous lines are placed.

      What do you do first?
    vitalSigns: { heartRate: 124, respiratoryRate: 32, spo2Percent: 89, bloodPressure: 96/62 }
    options:
      - text: Measure vital capacity and peak flow
        points: -1
        feedback: Effort-dependent tests are painful and identify no injury.
        caseUpdate: He cannot perform them. The leader examines his chest.
      - text: Draw a radial arterial blood gas
        points: 0
        feedback: A gas is useful later but cannot locate the problem.
        caseUpdate: While you draw it, the leader examines his chest.
      - text: Move him to the scanner for a chest CT
        points: -2
        feedback: An unstable patient should not leave before the primary survey.
        caseUpdate: The leader halts the move and examines his chest.
      - text: Inspect, auscultate and percuss the chest
        points: 2
        feedback: The primary survey finds immediately lethal chest injuries by examination.
        caseUpdate: You find an abnormal left side and report it.
  - prompt: |
      The left base is silent and dull to percussion. His trachea is midline, his neck veins
      are flat and his heart sounds are clear.

      Which treatment do you prepare for?
    vitalSigns: { heartRate: 128, respiratoryRate: 32, spo2Percent: 88, bloodPressure: 90/58 }
    options:
      - text: A left chest tube and blood transfusion
        points: 2
        feedback: Dullness with flat neck veins and shock indicates a hemothorax.
        caseUpdate: The tube drains 900 mL and then slows. His pressure improves with blood.
      - text: Immediate intubation with propofol
        points: -2
        feedback: Induction before resuscitation can cause arrest in hemorrhagic shock.
        caseUpdate: The leader first places a chest tube and gives blood, and he improves.
      - text: Needle decompression of the left chest
        points: -1
        feedback: Tension causes hyperresonance, and a needle will not drain blood.
        caseUpdate: No air escapes. A chest tube drains 900 mL, and blood is given.
      - text: Needle drainage of the pericardium
        points: -2
        feedback: Tamponade would not explain a dull, silent lung base.
        caseUpdate: Ultrasound shows pleural blood only. A chest tube is placed and blood is given.
  - prompt: |
      Drainage is now minimal. CT shows a left flail segment and lung contusion, with no head,
      face, spine or abdominal injury. Despite morphine, pain is 9 out of 10 and he will not
      cough. PaCO₂ is 39 mm Hg and coagulation is normal.

      What do you recommend?
    vitalSigns: { heartRate: 106, respiratoryRate: 28, spo2Percent: 93, bloodPressure: 134/80 }
    options:
      - text: A midazolam infusion
        points: -1
        feedback: Sedation suppresses cough and leaves the pain.
        caseUpdate: He grows drowsy. The drug is stopped and a nerve block is placed.
      - text: Strapping the left chest
        points: -2
        feedback: Restricting movement worsens atelectasis.
        caseUpdate: His saturation falls. The strapping is removed and a nerve block is placed.
      - text: Incentive spirometry alone
        points: 0
        feedback: He cannot breathe deeply until the pain is treated.
        caseUpdate: He reaches only 400 mL, so a nerve block is placed.
      - text: Regional analgesia
        points: 2
        feedback: A block permits deep breathing and coughing without sedation.
        caseUpdate: With a paravertebral catheter, pain falls to 3 and he coughs well.
  - prompt: |
      The next day he is alert and comfortable, but the contusion is denser. On an FiO₂ of
      0.60, pH is 7.43, PaCO₂ 37 mm Hg and PaO₂ 55 mm Hg. The chest tube is working and the
      lung is expanded.

      Which support do you recommend?
    vitalSigns: { heartRate: 108, respiratoryRate: 28, spo2Percent: 88, bloodPressure: 130/78 }
    options:
      - text: A 2-L bolus of crystalloid
        points: -2
        feedback: He is not in shock, and contused lung takes up excess fluid.
        caseUpdate: Crackles spread. The bolus is stopped and CPAP is started.
      - text: A nonrebreathing mask at 15 L/min
        points: 0
        feedback: Shunt responds poorly to oxygen alone.
        caseUpdate: SpO₂ reaches only 90%, and CPAP is started.
      - text: Percussion over the injured lobe
        points: -1
        feedback: Clapping over broken ribs causes pain and further injury.
        caseUpdate: He cannot tolerate it, and CPAP is started.
      - text: A trial of CPAP by mask
        points: 2
        feedback: Positive pressure recruits lung and steadies the segment in a patient who protects his airway.
        caseUpdate: SpO₂ rises to 95% and his rate slows.
  - prompt: |
      Ten hours later he is drowsy and sweating, despite a change to bilevel support with an
      FiO₂ of 0.80. The pH is 7.24, PaCO₂ 60 mm Hg and PaO₂ 56 mm Hg. Ultrasound shows no new
      pleural air or blood.

      What do you recommend?
    vitalSigns: { heartRate: 126, respiratoryRate: 38, spo2Percent: 85, bloodPressure: 148/88 }
    options:
      - text: Raise IPAP and recheck in 2 hours
        points: -1
        feedback: Declining alertness with worsening gases makes further delay unsafe.
        caseUpdate: He becomes harder to wake and is intubated urgently.
      - text: Intubate and ventilate at 6 mL/kg
        points: 2
        feedback: He has failed mask support, and contused lung needs protective volumes.
        caseUpdate: He is intubated smoothly and gas exchange improves.
      - text: Change to a high-flow nasal cannula
        points: -2
        feedback: This reduces support in a patient who is already failing.
        caseUpdate: His saturation falls further and he is intubated.
      - text: Give morphine to slow his breathing
        points: -2
        feedback: His rate is all that is holding off worse acidosis.
        caseUpdate: He hypoventilates and needs emergency intubation.
  - prompt: |
      He is stable on the ventilator and is going to the operating room for rib fixation. A
      small air leak now bubbles in the water seal. The surgeon approves travel without
      suction.

      How do you manage the chest drain?
    vitalSigns: { heartRate: 94, respiratoryRate: 22, spo2Percent: 95, bloodPressure: 124/74 }
    options:
      - text: Lay it flat on the bed between his legs
        points: -1
        feedback: Tipping the unit can break the water seal.
        caseUpdate: The chambers spill into each other, and the unit must be replaced.
      - text: Clamp it until he reaches the operating room
        points: -2
        feedback: With a leak and positive pressure, clamping can cause tension.
        caseUpdate: Airway pressure climbs in the elevator until the clamp is released.
      - text: Hang it from the pole above the stretcher
        points: -1
        feedback: Fluid can run back into the chest.
        caseUpdate: A nurse sees fluid moving up the tubing and lowers the unit.
      - text: Keep it upright and below his chest
        points: 2
        feedback: With the tube unclamped and the suction port open, air and fluid can leave and neither can return.
        caseUpdate: The trip is uneventful. He is extubated 3 days after fixation.
