- id: alveolar-air-equation-formula
  front: How is alveolar PO₂ calculated?
  back: |
    FiO₂ × (PB − 47) − PaCO₂ ÷ 0.8

    Room air at sea level: 0.21 × 713 − 40 ÷ 0.8 = about 100 mm Hg.
- id: pf-ratio-mental-math
  front: PaO₂ is 80 mm Hg on 40% oxygen. What is the P/F ratio?
  back: |
    200

    Divide by FiO₂ as a decimal: 80 ÷ 0.40.
- id: oxygenation-index-calculation
  front: How is the oxygenation index calculated?
  back: |
    FiO₂ × mean airway pressure × 100 ÷ PaO₂

    0.60 × 15 × 100 ÷ 60 = 15. Higher is worse.
- id: arterial-oxygen-content-calculation
  front: How is arterial oxygen content calculated?
  back: |
    (1.34 × Hb × SaO₂) + (0.003 × PaO₂)

    With Hb in g/dL and SaO₂ as a decimal, normal is about 16 to 20 mL/dL.
- id: oxygen-delivery-calculation
  front: How is oxygen delivery calculated?
  back: |
    Cardiac output × CaO₂ × 10

    5 L/min × 20 mL/dL × 10 = 1,000 mL/min.
- id: shunt-fraction-calculation
  front: What is the shunt equation?
  back: |
    (CcO₂ − CaO₂) ÷ (CcO₂ − CvO₂)

    It uses end-capillary, arterial and mixed venous oxygen contents. Normal is 5% or less.
- id: dead-space-fraction-calculation
  front: How is VD/VT calculated?
  back: |
    (PaCO₂ − mixed expired PCO₂) ÷ PaCO₂

    (40 − 28) ÷ 40 = 0.30.
- id: alveolar-ventilation-calculation
  front: How is alveolar minute ventilation calculated?
  back: |
    (VT − dead space) × rate

    (500 − 150 mL) × 12 = 4.2 L/min.
- id: static-compliance-formula
  front: How is static compliance calculated?
  back: |
    VT ÷ (Pplat − total PEEP)

    500 mL ÷ (25 − 5 cm H₂O) = 25 mL/cm H₂O.
- id: dynamic-compliance-calculation
  front: How is dynamic compliance calculated?
  back: |
    VT ÷ (PIP − PEEP)

    It uses peak pressure, so narrow airways lower it as well as stiff lungs.
- id: airway-resistance-calculation
  front: How is airway resistance calculated on a ventilator?
  back: |
    (PIP − Pplat) ÷ flow in L/s

    At a constant 30 L/min: (25 − 20) ÷ 0.5 = 10 cm H₂O/L/s.
- id: time-constant-calculation
  front: How is the respiratory time constant calculated?
  back: |
    Resistance × compliance in L/cm H₂O

    10 × 0.05 = 0.5 second. Three time constants empty 95% of a breath.
- id: predicted-weight-male-calculation
  front: What is the predicted body weight formula for a male?
  back: |
    50 + 2.3 × (inches − 60) kg

    At 70 inches (178 cm), it is 73 kg.
- id: predicted-weight-female-calculation
  front: A woman is 64 inches (163 cm) tall. What is her predicted body weight?
  back: |
    About 55 kg

    The female formula is 45.5 + 2.3 × (inches − 60).
- id: rsbi-calculation
  front: How is the rapid shallow breathing index calculated?
  back: |
    Rate ÷ VT in liters

    24 ÷ 0.4 L = 60 breaths/min/L.
- id: rate-for-target-paco2-calculation
  front: How do you find the ventilator rate for a target PaCO₂?
  back: |
    Current rate × current PaCO₂ ÷ target PaCO₂

    12 × 60 ÷ 40 = 18/min, in a passive patient at the same VT.
- id: fio2-for-target-pao2-calculation
  front: How do you estimate the FiO₂ needed for a target PaO₂?
  back: |
    Current FiO₂ × target PaO₂ ÷ current PaO₂

    0.40 × 75 ÷ 60 = 0.50. A large shunt will need more.
- id: ie-ratio-mental-math
  front: The rate is 20/min and inspiratory time is 1 second. What is the I:E ratio?
  back: |
    1:2

    Each cycle lasts 60 ÷ 20 = 3 seconds, leaving 2 for exhalation.
- id: cylinder-duration-calculation
  front: How are the minutes left in an oxygen cylinder calculated?
  back: |
    (Gauge − reserve psig) × cylinder factor ÷ flow

    The factor is 0.16 for a D, 0.28 for an E and 3.14 for an H cylinder.
- id: liquid-oxygen-weight-calculation
  front: How much gas does 1 lb of liquid oxygen supply?
  back: |
    About 344 L

    One liter of liquid weighs 2.5 lb and becomes 860 L of gas.
- id: air-to-oxygen-ratio-calculation
  front: How is the air-to-oxygen entrainment ratio calculated?
  back: |
    (1 − FiO₂) ÷ (FiO₂ − 0.21)

    At 0.60, it is 0.40 ÷ 0.39, or about 1:1.
- id: entrainment-total-flow-calculation
  front: How is the total flow from an air-entrainment device calculated?
  back: |
    Oxygen flow × (air parts + 1)

    At 3:1 and 10 L/min, the total is 40 L/min.
- id: compressible-volume-calculation
  front: How is the volume lost to ventilator tubing calculated?
  back: |
    Tubing compliance × (PIP − PEEP)

    2 mL/cm H₂O × (30 − 5) = 50 mL a breath.
- id: mean-arterial-pressure-calculation
  front: Blood pressure is 120/60 mm Hg. What is the mean arterial pressure?
  back: |
    80 mm Hg

    (Systolic + 2 × diastolic) ÷ 3, because diastole lasts about twice as long.
- id: svr-calculation
  front: How is systemic vascular resistance calculated?
  back: |
    (MAP − CVP) ÷ cardiac output × 80

    (85 − 5) ÷ 5 × 80 = 1,280 dyn·s/cm⁵.
- id: pvr-calculation
  front: How is pulmonary vascular resistance calculated?
  back: |
    (Mean PAP − wedge) ÷ cardiac output × 80

    (15 − 9) ÷ 5 × 80 = 96 dyn·s/cm⁵. Leave out the 80 for Wood units.
- id: fick-cardiac-output-calculation
  front: What is the Fick equation for cardiac output?
  back: |
    O₂ consumption ÷ [(CaO₂ − CvO₂) × 10]

    250 mL/min ÷ (5 mL/dL × 10) = 5 L/min.
- id: percent-solution-calculation
  front: How many mg/mL are in a 1% solution?
  back: |
    10 mg/mL

    Multiply any percent strength by 10, so 0.5% is 5 mg/mL.
- id: pack-years-mental-math
  front: A patient smoked 30 cigarettes a day for 20 years. How many pack-years is that?
  back: |
    30 pack-years

    With 20 cigarettes to a pack, it is 1.5 packs a day × 20 years.
- id: anion-gap-mental-math
  front: Na⁺ is 140, Cl⁻ 100 and HCO₃⁻ 15 mEq/L. What is the anion gap?
  back: |
    25 mEq/L

    Na⁺ − (Cl⁻ + HCO₃⁻). A gap this high means that unmeasured acids are present.
