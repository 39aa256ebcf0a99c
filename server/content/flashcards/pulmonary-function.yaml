- id: obstruction-defining-measurement
  front: Which finding defines obstruction on spirometry?
  back: |
    FEV₁/FVC below the lower limit of normal

    For COPD, GOLD uses a post-bronchodilator ratio below 0.70.

- id: restriction-defining-measurement
  front: Which finding confirms restriction?
  back: |
    TLC below the lower limit of normal

    A low FVC only suggests it.

- id: lower-limit-of-normal-z-score
  front: Which z-score marks the lower limit of normal?
  back: |
    −1.645

    This is the 5th percentile of healthy people.

- id: bronchodilator-response-threshold
  front: What is a significant bronchodilator response under ERS/ATS 2022?
  back: |
    FEV₁ or FVC rises by more than 10% of predicted

    For asthma, GINA keeps the older rule of at least 12% and 200 mL from baseline.

- id: spirometry-repeatability-limit
  front: How closely must an adult's two best FVCs, and two best FEV₁s, agree?
  back: |
    Within 150 mL

- id: back-extrapolated-volume-limit
  front: What is the limit for back-extrapolated volume?
  back: |
    5% of FVC or 100 mL, whichever is greater

    More than this means a hesitant start.

- id: forced-exhalation-plateau
  front: What counts as a plateau at the end of a forced exhalation?
  back: |
    Less than 25 mL exhaled in the last second

    An effort may also end at 15 seconds.

- id: early-termination-ratio-effect
  front: How does stopping a forced exhalation early affect FEV₁/FVC?
  back: |
    It falsely raises it

    FVC is cut short while FEV₁ is unchanged.

- id: spirometer-syringe-range
  front: Which readings pass a 3-L syringe check?
  back: |
    2.91 to 3.09 L (±3%)

    Check daily, at several flows.

- id: btps-meaning
  front: What does BTPS stand for?
  back: |
    Body temperature, ambient pressure, saturated with water vapor

    Lung volumes are reported under these conditions.

- id: volumes-beyond-spirometry
  front: Which volume and capacities can spirometry never measure?
  back: |
    RV, FRC and TLC

    Each includes gas that cannot be exhaled.

- id: frc-component-volumes
  front: Which two volumes make up the FRC?
  back: |
    Expiratory reserve volume and residual volume

- id: inspiratory-capacity-components
  front: Which two volumes make up the inspiratory capacity?
  back: |
    Tidal volume and inspiratory reserve volume

    It shrinks as hyperinflation worsens.

- id: plethysmography-gas-law
  front: Which gas law underlies body plethysmography?
  back: |
    Boyle's law

    At a constant temperature, pressure × volume is constant.

- id: gas-dilution-in-obstruction
  front: Why does helium dilution underestimate FRC in emphysema?
  back: |
    Helium does not reach trapped gas

    Plethysmography measures all gas in the chest.

- id: loop-flat-inspiratory-limb
  front: What does a flat inspiratory limb with normal expiration suggest?
  back: |
    Variable extrathoracic obstruction

    An example is vocal cord dysfunction.

- id: loop-flat-expiratory-limb
  front: What does a flat expiratory limb with normal inspiration suggest?
  back: |
    Variable intrathoracic obstruction

    An example is malacia of the lower trachea.

- id: loop-both-limbs-flat
  front: What does a flow-volume loop with both limbs flat suggest?
  back: |
    Fixed central or upper airway obstruction

    An example is tracheal stenosis.

- id: dlco-breath-hold-time
  front: How long is the breath hold in a single-breath DLCO test?
  back: |
    10 ± 2 seconds

- id: dlco-interval-between-trials
  front: What is the minimum wait between DLCO trials?
  back: |
    4 minutes

    The tracer gas must wash out first.

- id: dlco-raised-causes
  front: What can raise the DLCO?
  back: |
    Polycythemia, alveolar hemorrhage, exercise, left-to-right shunt

    Each puts more hemoglobin within reach of the test gas.

- id: restriction-with-normal-dlco
  front: What does restriction with a normal DLCO suggest?
  back: |
    A cause outside the lung tissue

    Think of the chest wall, obesity or weak muscles.

- id: methacholine-end-point
  front: What fall in FEV₁ ends a methacholine challenge?
  back: |
    20% or more

    The dose or concentration that causes it is the PD₂₀ or PC₂₀.

- id: exercise-challenge-threshold
  front: What fall in FEV₁ after exercise indicates bronchoconstriction?
  back: |
    At least 10% from baseline

    Some laboratories require 15%.

- id: exhaled-nitric-oxide-high-value
  front: Which exhaled nitric oxide level suggests eosinophilic inflammation in an adult?
  back: |
    Above 50 ppb

    In children the threshold is 35 ppb.

- id: mvv-estimate-from-fev1
  front: How is the expected MVV estimated from FEV₁?
  back: |
    FEV₁ × 35 to 40

    An FEV₁ of 2.0 L predicts 70 to 80 L/min.

- id: walk-test-important-difference
  front: What is the smallest meaningful change in 6-minute walk distance?
  back: |
    About 30 m

- id: maximal-expiratory-pressure-start
  front: From which lung volume is maximal expiratory pressure measured?
  back: |
    Total lung capacity

    Maximal inspiratory pressure is measured from residual volume.

- id: supine-vital-capacity-fall
  front: What does a fall in vital capacity of 25% or more on lying down suggest?
  back: |
    Diaphragm weakness

    The normal fall is less than 10%.

- id: postoperative-fev1-by-segments
  front: How is FEV₁ after a lobectomy predicted?
  back: |
    Preoperative FEV₁ × the fraction of working segments left

    Removing 3 of 19 segments leaves 16 ÷ 19, or 84%.
