- id: adult-apnea-scoring-definition
  front: What defines an apnea on an adult sleep study?
  back: |
    Airflow down at least 90% for at least 10 seconds

    No desaturation is required.

- id: adult-hypopnea-scoring-definition
  front: What defines a hypopnea in an adult?
  back: |
    Airflow down 30% or more for 10 seconds, with a 3% desaturation or arousal

    Some payers require a 4% desaturation.

- id: apnea-hypopnea-index-formula
  front: How is the apnea-hypopnea index calculated?
  back: |
    (Apneas + hypopneas) ÷ hours of sleep

    120 events ÷ 6 hours = 20/h

- id: apnea-hypopnea-index-severity
  front: Which AHI values mark mild, moderate and severe sleep apnea in adults?
  back: |
    5, 15 and 30 events per hour

- id: obstructive-versus-central-apnea
  front: What separates obstructive from central apnea on a trace?
  back: |
    Effort continues in obstructive apnea and is absent in central

- id: mixed-apnea-pattern
  front: What is a mixed apnea?
  back: |
    A pause that starts without effort and ends with obstructed effort

- id: cheyne-stokes-sleep-association
  front: Which disease most often causes Cheyne–Stokes breathing during sleep?
  back: |
    Heart failure

    Stroke is another cause.

- id: drug-class-causing-central-apnea
  front: Which drug class causes ataxic breathing and central sleep apnea?
  back: |
    Opioids

- id: stop-bang-items
  front: What does STOP-Bang stand for?
  back: |
    Snoring, tired, observed apnea, pressure, BMI, age, neck, gender

    A score of 5 to 8 means a high risk of obstructive apnea.

- id: epworth-abnormal-score
  front: Which Epworth score indicates excessive daytime sleepiness?
  back: |
    More than 10 out of 24

- id: negative-home-sleep-test-follow-up
  front: What follows a negative home sleep test when suspicion stays high?
  back: |
    Attended polysomnography

    Home tests can underestimate the event rate.

- id: sleep-stage-with-worst-obstruction
  front: In which sleep stage is obstructive apnea usually worst?
  back: |
    REM sleep

    Upper airway muscle tone is at its lowest.

- id: obesity-hypoventilation-criteria
  front: What defines obesity hypoventilation syndrome?
  back: |
    BMI over 30 kg/m² and awake PaCO₂ over 45 mm Hg, with no other cause

    Sleep-disordered breathing is also present.

- id: obesity-hypoventilation-bicarbonate-screen
  front: Which serum bicarbonate makes obesity hypoventilation unlikely?
  back: |
    Below 27 mEq/L

    If suspicion is high, measure PaCO₂ anyway.

- id: cpap-titration-starting-pressure
  front: At which pressure does a CPAP titration usually start?
  back: |
    4 cm H₂O

    Raise it by at least 1 cm H₂O, at least 5 minutes apart.

- id: cpap-to-bilevel-titration-threshold
  front: At which CPAP level do persistent obstructive events justify trying bilevel?
  back: |
    15 cm H₂O

    Change sooner if the patient cannot tolerate the pressure.

- id: bilevel-setting-for-obstructive-apnea
  front: Which bilevel pressure controls obstructive apneas?
  back: |
    EPAP

    Raise IPAP equally to keep the same pressure support.

- id: cpap-adherence-definition
  front: What is the usual minimum definition of CPAP adherence?
  back: |
    At least 4 hours a night on 70% of nights

    The clinical goal is use during all sleep.

- id: cpap-ramp-purpose
  front: What does the CPAP ramp feature do?
  back: |
    Starts at a low pressure and rises as the patient falls asleep

- id: sleep-overlap-syndrome-definition
  front: In sleep medicine, what is overlap syndrome?
  back: |
    COPD together with obstructive sleep apnea

    It raises the risk of hypercapnia and pulmonary hypertension.
