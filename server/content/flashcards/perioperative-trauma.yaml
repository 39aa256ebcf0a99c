- id: surgical-site-pulmonary-risk
  front: Which incisions carry the greatest risk of lung complications?
  back: |
    Thoracic and upper abdominal, including open aortic surgery

    Risk rises with nearness to the diaphragm.

- id: train-of-four-recovery-ratio
  front: Which train-of-four ratio shows adequate recovery from a paralytic?
  back: |
    0.9 or more

- id: recovery-room-obstruction-cause
  front: What most often obstructs the airway after anesthesia?
  back: |
    The tongue and relaxed pharyngeal tissue

    Begin with a jaw thrust.

- id: laryngospasm-first-treatment
  front: What is the first treatment for laryngospasm?
  back: |
    Jaw thrust and CPAP with 100% oxygen

    Clear the pharynx. Propofol and then succinylcholine follow if it persists.

- id: negative-pressure-edema-cause
  front: What causes negative-pressure pulmonary edema?
  back: |
    Forceful inspiration against a closed airway

- id: malignant-hyperthermia-early-sign
  front: Which early monitor change suggests malignant hyperthermia?
  back: |
    PETCO₂ that climbs despite more ventilation

    High fever often comes later.

- id: malignant-hyperthermia-drug
  front: Which drug treats malignant hyperthermia?
  back: |
    Dantrolene

    Start with 2.5 mg/kg and stop the volatile agent.

- id: interscalene-block-breathing-effect
  front: Why can an interscalene block cause dyspnea?
  back: |
    It blocks the phrenic nerve on that side

- id: pneumonectomy-fistula-position
  front: Which side goes down if a pneumonectomy stump opens?
  back: |
    The operated side

    This keeps pleural fluid out of the remaining lung.

- id: post-cardiac-surgery-tamponade-pattern
  front: After heart surgery, drainage stops, CVP rises and BP falls. What is likely?
  back: |
    Cardiac tamponade

- id: neck-hematoma-action
  front: What relieves airway compression from a hematoma after thyroid surgery?
  back: |
    Opening the wound at once

- id: flail-segment-movement
  front: How does a flail segment move during spontaneous inspiration?
  back: |
    Inward, while the rest of the chest expands

- id: pulmonary-contusion-course
  front: When is gas exchange usually worst after a pulmonary contusion?
  back: |
    About 1 to 3 days after injury

    The first radiograph often underestimates it.

- id: massive-hemothorax-volume
  front: Which initial chest tube output defines a massive hemothorax?
  back: |
    1,500 mL or more

- id: open-pneumothorax-dressing
  front: How is a sucking chest wound covered?
  back: |
    With a vented seal or a dressing taped on three sides

    Lift it if signs of tension appear.

- id: bronchial-tear-clue
  front: After trauma, a lung stays collapsed with a large leak despite chest tubes. What is likely?
  back: |
    A tracheobronchial tear

    Bronchoscopy confirms it.

- id: fat-embolism-triad
  front: What is the triad of fat embolism syndrome?
  back: |
    Hypoxemia, confusion and petechiae

    It typically follows a long-bone fracture by 24 to 72 hours.

- id: head-injury-paco2-target
  front: What is the PaCO₂ target in head injury without herniation?
  back: |
    Normal: 35 to 45 mm Hg

    Many teams aim for the lower half, 35 to 40 mm Hg. Hypocapnia reduces cerebral blood flow.

- id: cerebral-perfusion-pressure-formula
  front: How is cerebral perfusion pressure calculated?
  back: |
    Mean arterial pressure − ICP

    85 − 20 = 65 mm Hg. The usual goal is 60 to 70.

- id: cord-injury-diaphragm-roots
  front: Which spinal levels supply the diaphragm?
  back: |
    C3, C4 and C5

    Lower cervical injuries still weaken the cough.

- id: inhalation-injury-confirmation
  front: Which test confirms smoke injury to the lower airways?
  back: |
    Bronchoscopy

- id: chest-eschar-treatment
  front: What relieves restriction from a full-thickness burn around the chest?
  back: |
    Escharotomy
