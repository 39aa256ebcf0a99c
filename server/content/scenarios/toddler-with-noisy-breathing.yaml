id: toddler-with-noisy-breathing
title: Noisy breathing at midnight
setting: ED
outlineCode: DCJ.pediatric
caseText: >-
  A fully vaccinated, 12-kg 2-year-old is carried into the ED at midnight. He has had a runny nose for
  2 days and woke with harsh, noisy breathing. He clings to his father.
steps:
  - prompt: |
      You hear inspiratory stridor from the doorway. It grows louder when staff approach.

      How do you begin your assessment?
    vitalSigns: { heartRate: 148, respiratoryRate: 40, spo2Percent: 95 }
    options:
      - text: Draw a blood gas from the radial artery
        points: -1
        feedback: Pain worsens stridor, and the result would not change the first treatment.
        caseUpdate: He fights the needle. You stop and watch him from a distance.
      - text: Lay him down and inspect with a tongue blade
        points: -2
        feedback: Distress increases turbulence and can close a narrowed airway.
        caseUpdate: He screams and turns dusky, then slowly recovers in his father's arms.
      - text: Watch him on his father's lap
        points: 2
        feedback: Observation gives the diagnosis and the severity without worsening the obstruction.
        caseUpdate: He settles enough for you to see his breathing at rest.
      - text: Send him for radiographs of the neck
        points: 0
        feedback: Imaging is for an atypical course, and it takes him away from help.
        caseUpdate: The physician asks for a bedside assessment first.
  - prompt: |
      He is alert and hoarse, with a barking cough, stridor at rest and marked retractions. His temperature is 38.1 °C. He is not drooling, and nobody saw him choke.

      What do you recommend?
    vitalSigns: { heartRate: 150, respiratoryRate: 42, spo2Percent: 94 }
    options:
      - text: Nebulized albuterol and ipratropium
        points: -1
        feedback: Bronchodilators do not shrink subglottic swelling.
        caseUpdate: The stridor persists until he receives epinephrine and dexamethasone.
      - text: Nebulized epinephrine and dexamethasone
        points: 2
        feedback: Epinephrine relieves croup within minutes, and the steroid takes over in hours.
        caseUpdate: His father holds the mask, and the stridor fades.
      - text: Oral dexamethasone and observation
        points: 1
        feedback: The steroid is right, but this much distress also needs quick relief.
        caseUpdate: He is still retracting 20 minutes later, so epinephrine is added.
      - text: Cool mist and intravenous antibiotics
        points: -1
        feedback: Mist is ineffective, and this illness is viral.
        caseUpdate: The IV attempt upsets him. The physician orders epinephrine and dexamethasone.
  - prompt: |
      Thirty minutes after both drugs, he is drinking juice with no stridor. His father would like to go home.

      What do you advise?
    vitalSigns: { heartRate: 142, respiratoryRate: 28, spo2Percent: 98 }
    options:
      - text: Repeat the epinephrine, then go
        points: -1
        feedback: There is nothing to treat now, and a dose does not prevent relapse.
        caseUpdate: The physician withholds the dose and keeps him for observation.
      - text: Stay for 2 to 4 hours
        points: 2
        feedback: The obstruction can return as the epinephrine wears off.
        caseUpdate: His father agrees, and the boy dozes on his lap.
      - text: Go home and use a humidifier
        points: -2
        feedback: He is at the drug's peak effect and could relapse on the way.
        caseUpdate: The physician stops the discharge and keeps him for observation.
      - text: Move to intensive care now
        points: 0
        feedback: Most children who respond to one dose never need admission.
        caseUpdate: The intensivist suggests watching him in the ED first.
  - prompt: |
      Ninety minutes after the dose, the stridor and retractions are back. He is alert, with fair air entry.

      What do you recommend?
    vitalSigns: { heartRate: 152, respiratoryRate: 44, spo2Percent: 93 }
    options:
      - text: Repeat the dexamethasone
        points: 0
        feedback: The first dose lasts for days and is only starting to work.
        caseUpdate: The physician orders more epinephrine instead and arranges admission.
      - text: Give midazolam to calm him
        points: -2
        feedback: Sedation weakens the effort that is keeping air moving.
        caseUpdate: The physician declines, repeats the epinephrine and arranges admission.
      - text: Suction through the nose
        points: -1
        feedback: The narrowing is swelling, and a catheter irritates it.
        caseUpdate: The stridor worsens. Epinephrine is repeated and admission arranged.
      - text: Repeat the epinephrine
        points: 2
        feedback: It can be repeated with monitoring, and recurring need is a reason to admit him.
        caseUpdate: He improves, though less than before. Admission is arranged.
  - prompt: |
      Despite a third dose and oxygen, he becomes hard to wake. The stridor is softer, the retractions are weaker, and you hear very little air entry.

      What do you do?
    vitalSigns: { heartRate: 96, respiratoryRate: 16, spo2Percent: 84 }
    options:
      - text: Give mask breaths and call anesthesia
        points: 2
        feedback: Less noise with less alertness means that he is barely moving air.
        caseUpdate: Slow, two-person breaths raise the SpO₂ as the anesthesiologist arrives.
      - text: Draw a blood gas to look for hypercapnia
        points: -1
        feedback: Respiratory failure is already plain at the bedside.
        caseUpdate: The physician interrupts to start mask ventilation and call anesthesia.
      - text: Let him sleep now that the stridor is softer
        points: -2
        feedback: This is exhaustion, and the falling heart rate warns of arrest.
        caseUpdate: His heart rate drops to 70/min. The team starts mask ventilation and calls anesthesia.
      - text: Start 80:20 heliox by nonrebreathing mask
        points: -1
        feedback: He needs breaths, and more oxygen than this mixture holds.
        caseUpdate: The SpO₂ falls further. The team starts mask ventilation and calls anesthesia.
  - prompt: |
      The anesthesiologist is ready to intubate, with a surgeon standing by. The usual cuffed tube for his age is 4.0 mm.

      Which airway do you hand over first?
    vitalSigns: { heartRate: 138, respiratoryRate: 24, spo2Percent: 95, bloodPressure: 94/56 }
    options:
      - text: A 3.0-mm tube
        points: 2
        feedback: A swollen subglottis needs a tube 0.5 to 1 mm smaller than usual.
        caseUpdate: It passes gently. Three days later a leak appears, and he is extubated.
      - text: A 4.0-mm tube
        points: 0
        feedback: The age formula assumes a normal airway.
        caseUpdate: It stops below the cords. A 3.0-mm tube passes, and he is extubated 3 days later.
      - text: A 5.0-mm tube
        points: -2
        feedback: Forcing a large tube through inflamed tissue can cause subglottic stenosis.
        caseUpdate: It will not pass, and he desaturates. A 3.0-mm tube secures the airway.
      - text: A laryngeal mask
        points: -1
        feedback: It sits above the cords, and the obstruction is below them.
        caseUpdate: The anesthesiologist asks for a 3.0-mm tube, which secures the airway.
