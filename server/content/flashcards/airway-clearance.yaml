- id: suction-pass-time-limit
  front: What is the time limit for one suction pass?
  back: |
    15 seconds

    Preoxygenate first.

- id: adult-suction-vacuum
  front: Which vacuum is usual for tracheal suctioning in adults?
  back: |
    100 to 150 mm Hg

    Use the lowest setting that works, checked with the tubing occluded.

- id: french-size-to-millimeters
  front: How is a catheter's French size converted to millimeters?
  back: |
    Divide by 3

    A 12 Fr catheter has an outer diameter of 4 mm.

- id: sawtooth-flow-and-secretions
  front: What does a sawtooth expiratory flow waveform suggest?
  back: |
    Secretions in the airway or water in the circuit

- id: suction-bradycardia-mechanism
  front: Why can suctioning cause sudden bradycardia?
  back: |
    Vagal stimulation, worsened by hypoxemia

    Withdraw the catheter and give oxygen.

- id: routine-saline-instillation
  front: Should saline be instilled routinely before suctioning?
  back: |
    No

    It does not thin mucus and can cause desaturation.

- id: shallow-suction-depth
  front: How far is the catheter inserted for shallow suctioning?
  back: |
    To the tip of the artificial airway

    Deep suctioning is kept for when this fails.

- id: postural-drainage-principle
  front: Where is the target segment placed for postural drainage?
  back: |
    Uppermost, above the bronchus that drains it

- id: lingula-drainage-position
  front: What is the classic drainage position for the lingula?
  back: |
    Head down, supine, left side raised a quarter turn

- id: superior-segment-drainage-position
  front: Which position drains the superior segments of the lower lobes?
  back: |
    Prone, with the bed flat

    Place a pillow under the abdomen.

- id: drainage-intracranial-pressure-limit
  front: Which intracranial pressure contraindicates postural drainage?
  back: |
    Above 20 mm Hg

- id: pep-therapy-target-pressure
  front: What is the target pressure during PEP therapy?
  back: |
    10 to 20 cm H₂O

    Exhalation should last about three times as long as inspiration.

- id: huff-versus-cough
  front: How does a huff differ from a cough?
  back: |
    The glottis stays open

    Lower pleural pressure means less airway collapse.

- id: active-cycle-components
  front: What are the three parts of the active cycle of breathing?
  back: |
    Breathing control, thoracic expansion and huffing

- id: cough-flow-assistance-threshold
  front: Below which peak cough flow is assisted coughing taught in neuromuscular disease?
  back: |
    270 L/min

    A cold can push it below 160 L/min, where a cough is ineffective.

- id: insufflation-exsufflation-pressures
  front: Which pressures are typical for adult insufflation-exsufflation?
  back: |
    About +40 and −40 cm H₂O

    Start lower and increase as tolerated.

- id: incentive-spirometry-breath
  front: Which breath does incentive spirometry call for?
  back: |
    A slow, maximal inspiration held for 3 to 5 seconds

- id: incentive-spirometry-capacity-limit
  front: Below which vital capacity is incentive spirometry unlikely to work?
  back: |
    About 10 mL/kg

    Use positive pressure to expand the lungs instead.

- id: ippb-absolute-contraindication
  front: What is the absolute contraindication to IPPB?
  back: |
    Untreated tension pneumothorax

    Withhold IPPB in any undrained pneumothorax, since pressure can put it under tension.

- id: cystic-fibrosis-inhaled-antibiotic-timing
  front: When in a cystic fibrosis session is the inhaled antibiotic taken?
  back: |
    Last, after airway clearance

    It then reaches open airways and is not coughed out.
