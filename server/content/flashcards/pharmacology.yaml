- id: albuterol-adult-nebulizer-dose
  front: What is the usual adult nebulizer dose of albuterol (salbutamol)?
  back: |
    2.5 mg

    A severe attack may need 2.5 to 5 mg every 20 minutes for three doses.
- id: continuous-albuterol-adult-dose
  front: What is the usual adult dose of continuous nebulized albuterol?
  back: |
    10 to 15 mg/h

    Monitor the ECG and potassium.
- id: beta-two-receptor-airway-effect
  front: What does β₂ receptor stimulation do in the airway?
  back: |
    Relaxes bronchial smooth muscle

    It raises cyclic AMP inside the muscle cell.
- id: beta-agonist-electrolyte-effect
  front: Which electrolyte falls most notably with high-dose albuterol?
  back: |
    Potassium

    It shifts into cells, which is why albuterol also treats hyperkalemia.
- id: bronchodilator-pulse-limit
  front: What rise in pulse is the usual signal to stop a routine albuterol treatment?
  back: |
    More than about 20/min, or 20%

    Stop, assess the patient, then notify the prescriber.
- id: ipratropium-drug-class
  front: What class of drug is ipratropium?
  back: |
    Short-acting muscarinic antagonist (SAMA)

    It blocks bronchoconstriction driven by the vagus nerve.
- id: ipratropium-adult-nebulizer-dose
  front: What is the usual adult nebulizer dose of ipratropium?
  back: |
    0.5 mg

    It can share a nebulizer with albuterol.
- id: long-acting-antimuscarinic-examples
  front: What class do tiotropium, umeclidinium and aclidinium share?
  back: |
    Long-acting muscarinic antagonists (LAMAs)

    They are for maintenance, never for quick relief.
- id: antimuscarinic-eye-hazard
  front: Why keep ipratropium mist out of the eyes?
  back: |
    It dilates the pupil and can trigger angle-closure glaucoma

    A mouthpiece is safer than a mask.
- id: first-vasopressor-in-septic-shock
  front: Which vasopressor is the first choice in septic shock?
  back: |
    Norepinephrine

    The usual first goal is a mean arterial pressure of 65 mm Hg.
- id: laba-partner-in-asthma
  front: In asthma, what must always accompany a LABA?
  back: |
    An inhaled corticosteroid

    A LABA alone raises the risk of asthma death.
- id: inhaled-steroid-mouth-rinse
  front: Why rinse and spit after an inhaled corticosteroid?
  back: |
    To prevent oral thrush

    A holding chamber also reduces the drug left in the mouth.
- id: racemic-epinephrine-edema-action
  front: How does racemic epinephrine relieve stridor?
  back: |
    α₁ vasoconstriction shrinks the swollen mucosa

    The effect fades within about 2 hours.
- id: acetylcysteine-main-hazard
  front: What is the main hazard of inhaled acetylcysteine?
  back: |
    Bronchospasm

    Give a bronchodilator first.
- id: dornase-alfa-target
  front: What does dornase alfa break down?
  back: |
    DNA in cystic fibrosis sputum

    The DNA comes mostly from dead neutrophils.
- id: hypertonic-saline-action
  front: How does hypertonic saline help clear mucus?
  back: |
    It draws water onto the airway surface by osmosis

    Usual strengths are 3% to 7%.
- id: inhaled-tobramycin-target
  front: Which organism is the target of inhaled tobramycin and aztreonam?
  back: |
    Pseudomonas aeruginosa

    Both are usually cycled 28 days on and 28 days off.
- id: inhaled-pentamidine-use
  front: What is aerosolized pentamidine used for?
  back: |
    Preventing Pneumocystis pneumonia

    It is an alternative when trimethoprim-sulfamethoxazole is not tolerated.
- id: nebulized-tranexamic-acid-use
  front: What is nebulized tranexamic acid used for?
  back: |
    Hemoptysis

    It is an antifibrinolytic, so it keeps clots from dissolving.
- id: pulmonary-vasodilator-sudden-stop
  front: What happens if epoprostenol is stopped suddenly?
  back: |
    Rebound pulmonary hypertension

    Its half-life is only a few minutes.
- id: powder-inhaler-breath
  front: How should a patient inhale from a dry powder inhaler?
  back: |
    Fast and deep

    The patient's own flow breaks up the powder.
- id: metered-dose-inhaler-breath
  front: How should a patient inhale from a metered-dose inhaler?
  back: |
    Slowly and deeply, then hold for up to 10 seconds

    Fast flow throws the drug against the throat.
- id: montelukast-warning
  front: What is the major safety warning for montelukast?
  back: |
    Sleep, mood and behavior changes

    These include nightmares, depression and suicidal thoughts.
- id: omalizumab-target
  front: What does omalizumab bind?
  back: |
    IgE

    It is used for allergic asthma that inhalers do not control.
- id: interleukin-five-biologics-use
  front: Which type of asthma do mepolizumab and benralizumab treat?
  back: |
    Severe eosinophilic asthma

    They block interleukin-5 or its receptor.
- id: ivacaftor-action
  front: What does ivacaftor do in cystic fibrosis?
  back: |
    It holds the CFTR chloride channel open longer

    Correctors such as elexacaftor help the channel reach the cell surface.
- id: theophylline-toxic-level
  front: Above what level does theophylline toxicity become common?
  back: |
    20 mcg/mL (110 µmol/L)

    Look for vomiting, tremor, arrhythmias and seizures.
- id: opioid-reversal-drug
  front: Which drug reverses opioids?
  back: |
    Naloxone

    It may wear off before the opioid does.
- id: benzodiazepine-reversal-drug
  front: Which drug reverses benzodiazepines?
  back: |
    Flumazenil

    It can cause seizures in long-term users.
- id: rocuronium-reversal-drug
  front: Which drug reverses even a deep rocuronium block?
  back: |
    Sugammadex

    Neostigmine works only once recovery is under way.
- id: succinylcholine-after-burns-or-denervation
  front: Why avoid succinylcholine days after a major burn or spinal cord injury?
  back: |
    It can cause fatal hyperkalemia

    Rocuronium is the usual alternative.
- id: blocker-for-liver-and-kidney-failure
  front: Which neuromuscular blocker suits a patient with liver and kidney failure?
  back: |
    Cisatracurium

    It breaks down in plasma by Hofmann elimination.
- id: drugs-required-with-paralysis
  front: Which drugs must accompany a neuromuscular blocker?
  back: |
    A sedative and an analgesic

    A paralyzed patient can be fully awake and in pain.
- id: sedative-infusion-sparing-drive
  front: Which α₂ agonist sedates with little respiratory depression?
  back: |
    Dexmedetomidine

    Watch for bradycardia and hypotension.
- id: bronchodilating-induction-agent
  front: Which induction agent bronchodilates and usually supports blood pressure?
  back: |
    Ketamine

    It is a common choice for intubation in severe asthma.
- id: propofol-circulatory-effect
  front: What is the most common circulatory effect of propofol?
  back: |
    Hypotension

    It dilates vessels, so volume-depleted patients are most at risk.
- id: anaphylaxis-adult-first-drug
  front: What is the first drug for anaphylaxis in an adult?
  back: |
    Epinephrine, 0.3 to 0.5 mg intramuscularly

    Inject the outer thigh, and repeat in 5 minutes if needed.
- id: antiarrhythmic-with-lung-toxicity
  front: Which antiarrhythmic is known for pneumonitis and lung fibrosis?
  back: |
    Amiodarone

    Suspect it with a new dry cough and a falling DLCO.
