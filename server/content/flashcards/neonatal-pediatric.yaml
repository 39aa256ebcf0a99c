- id: newborn-normal-respiratory-rate
  front: What is a newborn's normal respiratory rate?
  back: |
    30 to 60/min
- id: newborn-apgar-signs
  front: Which five signs make up the Apgar score?
  back: |
    Heart rate, breathing, tone, reflex response and color

    Each earns 0 to 2 points, at 1 and 5 minutes.
- id: newborn-ventilation-indications
  front: After the initial steps, which findings call for ventilating a newborn?
  back: |
    Apnea, gasping or a heart rate below 100/min

    Any one is enough.
- id: newborn-ventilation-rate
  front: At what rate is a newborn ventilated during resuscitation?
  back: |
    30 to 60/min

    Older editions of NRP gave 40 to 60/min.
- id: newborn-effective-ventilation-sign
  front: What is the best sign that ventilation at birth is working?
  back: |
    A rising heart rate
- id: newborn-corrective-steps
  front: What does MR. SOPA stand for?
  back: |
    Mask, Reposition, Suction, Open mouth, Pressure, Alternative airway

    Use them when the heart rate is not rising and the chest is not moving. Begin with those most likely to help.
- id: newborn-compression-threshold
  front: When do chest compressions start in a newborn?
  back: |
    Heart rate below 60/min after 30 seconds of effective ventilation

    Raise the oxygen to 100% at the same time.
- id: newborn-compression-ratio
  front: What is the compression-to-breath ratio at birth?
  back: |
    3:1

    That is 90 compressions and 30 breaths a minute.
- id: newborn-epinephrine-dose
  front: What is the IV dose of epinephrine for a newborn?
  back: |
    0.02 mg/kg

    This is 0.2 mL/kg of the 0.1 mg/mL solution. The range is 0.01 to 0.03 mg/kg.
- id: newborn-five-minute-saturation
  front: What is the target preductal SpO₂ 5 minutes after birth?
  back: |
    80 to 85%

    It rises to 85 to 95% by 10 minutes.
- id: newborn-preductal-site
  front: Where is preductal SpO₂ measured?
  back: |
    The right hand or wrist

    Its artery leaves the aorta before the ductus joins.
- id: newborn-term-starting-oxygen
  front: Which oxygen concentration starts the ventilation of a term newborn?
  back: |
    21%

    Then titrate to the target for each minute of life.
- id: newborn-term-tube-size
  front: Which endotracheal tube fits a 3.2-kg term newborn?
  back: |
    3.5 mm, uncuffed
- id: fetal-lung-maturity-ratio
  front: Which L/S ratio indicates mature fetal lungs?
  back: |
    2:1 or higher

    It is usually reached at about 35 weeks.
- id: surfactant-producing-cells
  front: Which cells make surfactant?
  back: |
    Type II alveolar cells
- id: neonatal-rds-radiograph
  front: How does neonatal RDS look on a radiograph?
  back: |
    Small, ground-glass lungs with air bronchograms
- id: neonatal-rescue-surfactant-threshold
  front: When does a preterm infant with RDS on CPAP need surfactant?
  back: |
    When the FiO₂ climbs past about 0.30 despite adequate CPAP

    Some units use 0.40 for more mature infants.
- id: neonatal-rds-tidal-volume
  front: What tidal volume is used for a preterm infant with RDS?
  back: |
    4 to 6 mL/kg
- id: preterm-saturation-target
  front: What is the usual SpO₂ target for a preterm infant on oxygen?
  back: |
    About 90 to 95%

    Higher values promote retinopathy. Lower targets raise mortality.
- id: transient-tachypnea-cause
  front: What causes transient tachypnea of the newborn?
  back: |
    Slow absorption of fetal lung fluid

    It is common after cesarean birth without labor and clears in 1 to 3 days.
- id: apnea-of-prematurity-definition
  front: Which pauses count as apnea of prematurity?
  back: |
    20 seconds or more, or shorter with bradycardia or desaturation
- id: apnea-of-prematurity-drug
  front: Which drug treats apnea of prematurity?
  back: |
    Caffeine citrate

    Load with 20 mg/kg, then give 5 to 10 mg/kg daily.
- id: ductal-shunt-saturation-gap
  front: A newborn's right hand reads 95% and a foot 82%. What does this show?
  back: |
    Right-to-left shunting through the ductus arteriosus

    Think of pulmonary hypertension, and exclude a heart defect by echocardiogram.
- id: newborn-nitric-oxide-dose
  front: What dose of inhaled nitric oxide is started for PPHN?
  back: |
    20 ppm

    Higher doses add methemoglobin and NO₂ with little benefit.
- id: newborn-ecmo-oxygenation-index
  front: Which oxygenation index prompts ECMO evaluation in a newborn?
  back: |
    Above 40 despite full treatment
- id: infant-oscillator-oxygenation-controls
  front: Which oscillator settings control an infant's oxygenation?
  back: |
    Mean airway pressure and FiO₂

    Aim for expansion to 8 or 9 posterior ribs.
- id: infant-oscillator-frequency-effect
  front: What happens to an infant's PaCO₂ when oscillator frequency is lowered?
  back: |
    It falls

    At the same amplitude, each stroke lasts longer and moves more gas.
- id: bubble-cpap-pressure-control
  front: What sets the pressure in bubble CPAP?
  back: |
    The depth of the expiratory tube under water
- id: newborn-transillumination-finding
  front: One side of an infant's chest glows widely under a bright light. What does this suggest?
  back: |
    A pneumothorax on that side
- id: diaphragmatic-hernia-first-care
  front: How is a distressed newborn with a diaphragmatic hernia first supported?
  back: |
    Intubation and an orogastric tube

    Mask ventilation inflates the bowel in the chest.
- id: ductus-maintaining-drug
  front: Which drug keeps the ductus arteriosus open?
  back: |
    Prostaglandin E₁ (alprostadil)

    Watch for apnea.
- id: tetralogy-of-fallot-defects
  front: What are the four defects in tetralogy of Fallot?
  back: |
    VSD, pulmonary stenosis, overriding aorta, right ventricular hypertrophy
- id: choanal-atresia-clue
  front: A newborn is blue when quiet and pink when crying. What is suspected?
  back: |
    Bilateral choanal atresia

    An oral airway relieves it until repair.
- id: croup-stridor-at-rest-drugs
  front: Which drugs treat croup with stridor at rest?
  back: |
    Nebulized epinephrine and dexamethasone

    Observe for 2 to 4 hours after epinephrine.
- id: epiglottitis-bedside-picture
  front: Which findings suggest epiglottitis instead of croup?
  back: |
    Abrupt high fever, drooling, tripod posture and no barking cough

    Keep the child calm, and leave the throat alone.
- id: bronchiolitis-usual-virus
  front: Which virus causes most bronchiolitis?
  back: |
    Respiratory syncytial virus (RSV)
- id: bronchiolitis-routine-care
  front: What is the routine treatment for bronchiolitis?
  back: |
    Nasal suction, fluids and oxygen if needed

    Bronchodilators, steroids and chest percussion do not change its course.
- id: infant-high-flow-by-weight
  front: How is high flow dosed for an infant with bronchiolitis?
  back: |
    1 to 2 L/kg/min

    A 5-kg infant receives up to 10 L/min.
- id: child-cuffed-tube-formula
  front: How is a cuffed tube sized for a child of 2 or older?
  back: |
    Age ÷ 4 + 3.5

    An 8-year-old takes 5.5 mm. Add 0.5 mm for an uncuffed tube.
- id: child-oral-tube-depth-formula
  front: How is oral tube depth estimated for a child of 2 or older?
  back: |
    Age ÷ 2 + 12, in cm

    For an 8-year-old, this is 16 cm at the lip.
- id: child-rescue-breathing-rate
  front: How fast are rescue breaths given to a child who has a pulse?
  back: |
    One every 2 to 3 seconds

    That is 20 to 30/min.
- id: infant-choking-sequence
  front: How is severe choking relieved in a responsive infant?
  back: |
    5 back blows, then 5 chest thrusts, repeated

    Use the heel of one hand. Abdominal thrusts are not used before 1 year.
