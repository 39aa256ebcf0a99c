- id: asthma-action-plan-yellow-zone
  front: Which peak flows make up the yellow zone of an asthma action plan?
  back: |
    50 to 79% of personal best

    With a best of 400 L/min, that is 200 to just under 320 L/min.
- id: gina-preferred-reliever
  front: Which reliever does GINA prefer for adults with asthma?
  back: |
    Low-dose inhaled corticosteroid with formoterol

    Each relief dose also treats inflammation.
- id: asthma-checks-before-step-up
  front: What is checked before asthma treatment is stepped up?
  back: |
    Technique, adherence, triggers and coexisting conditions
- id: asthma-step-down-timing
  front: When can asthma treatment be stepped down?
  back: |
    After about 3 months of good control

    Reduce the corticosteroid gradually, without withdrawing it completely.
- id: asthma-attack-normal-paco2-meaning
  front: What does a normal PaCO₂ mean in a patient still struggling with severe asthma?
  back: |
    Ventilatory failure is near

    A patient who is coping hyperventilates.
- id: asthma-magnesium-dose
  front: Which IV bronchodilator is added when severe asthma resists initial treatment?
  back: |
    Magnesium sulfate, 2 g over 20 minutes

    This is the adult dose. Watch the blood pressure.
- id: fatal-asthma-strongest-history
  front: Which item in the history most strongly warns of fatal asthma?
  back: |
    A previous attack that needed intubation
- id: aspirin-exacerbated-disease-triad
  front: What three features define aspirin-exacerbated respiratory disease?
  back: |
    Asthma, nasal polyps and reactions to aspirin or other NSAIDs
- id: gold-group-b-first-therapy
  front: What is the first maintenance therapy for symptomatic COPD (GOLD group B)?
  back: |
    A LABA plus a LAMA

    One inhaler containing both is preferred.
- id: copd-eosinophils-favoring-steroid
  front: Which eosinophil count strongly favors an inhaled steroid for COPD exacerbations?
  back: |
    300/µL or more

    Below 100/µL, benefit is unlikely.
- id: copd-exacerbation-prednisone-course
  front: What is the usual corticosteroid course for a COPD exacerbation?
  back: |
    Prednisone 40 mg daily for 5 days

    No taper is needed.
- id: copd-exacerbation-antibiotic-sign
  front: Which symptom best predicts that antibiotics will help a COPD exacerbation?
  back: |
    Newly purulent sputum

    Treat when it comes with more dyspnea or more sputum.
- id: copd-slowing-decline
  front: Which intervention does most to slow the loss of FEV₁ in COPD?
  back: |
    Stopping smoking
- id: early-basal-emphysema-cause
  front: What should lower lobe emphysema in a 40-year-old suggest?
  back: |
    Alpha-1 antitrypsin deficiency

    Everyone with COPD should be tested once.
- id: rehabilitation-main-benefits
  front: What does pulmonary rehabilitation improve?
  back: |
    Exercise tolerance, dyspnea and quality of life

    FEV₁ stays about the same.
- id: rehabilitation-dyspnea-target
  front: What Borg dyspnea rating is a common target for exercise training in COPD?
  back: |
    About 3 to 6 out of 10

    Symptoms guide intensity better than the pulse does.
- id: pursed-lip-breathing-effect
  front: How does pursed-lip breathing help in emphysema?
  back: |
    It splints small airways open and reduces air trapping

    Exhale gently for about twice as long as the breath in.
- id: tobacco-five-as
  front: What are the 5 A's of tobacco treatment?
  back: |
    Ask, advise, assess, assist, arrange
- id: most-effective-single-quit-drug
  front: Of bupropion, varenicline and the nicotine patch, which gives the best quit rate?
  back: |
    Varenicline

    It is a partial agonist at nicotine receptors.
- id: high-nicotine-dependence-marker
  front: Smoking how soon after waking marks high nicotine dependence?
  back: |
    Within 30 minutes

    These patients start on 4-mg gum or lozenges.
- id: cystic-fibrosis-sweat-chloride-threshold
  front: Which sweat chloride level supports a diagnosis of cystic fibrosis?
  back: |
    60 mmol/L or more

    From 30 to 59 mmol/L is intermediate.
- id: cystic-fibrosis-inheritance
  front: How is cystic fibrosis inherited?
  back: |
    Autosomal recessive

    Each child of two carriers has a 1 in 4 chance of having it.
- id: bronchiectasis-confirming-test
  front: Which test confirms bronchiectasis?
  back: |
    High-resolution chest CT

    The bronchi are wider than their arteries and fail to taper.
- id: massive-hemoptysis-position
  front: How is a patient with massive hemoptysis positioned?
  back: |
    Bleeding side down

    This keeps blood out of the healthy lung.
- id: antifibrotic-drug-benefit
  front: What do nintedanib and pirfenidone achieve in idiopathic pulmonary fibrosis?
  back: |
    They slow the decline in FVC

    They do not reverse existing scarring.
- id: hypersensitivity-pneumonitis-main-treatment
  front: What is the main treatment for hypersensitivity pneumonitis?
  back: |
    Removing the inhaled antigen

    Ask about birds, feather bedding, hot tubs, hay and mold.
- id: silicosis-infection-risk
  front: Silicosis greatly raises the risk of which infection?
  back: |
    Tuberculosis

    Silica disables alveolar macrophages.
- id: curb-65-components
  front: What does CURB-65 stand for?
  back: |
    Confusion, urea, respiratory rate, blood pressure, age 65 or more

    A score of 3 or more marks severe pneumonia.
- id: parapneumonic-effusion-drainage-ph
  front: Which pleural fluid pH calls for draining a parapneumonic effusion?
  back: |
    Below 7.20

    Pus or a positive Gram stain also calls for a chest tube.
- id: thoracentesis-volume-limit-reason
  front: Why is a thoracentesis usually stopped at about 1.5 L?
  back: |
    To limit the risk of re-expansion pulmonary edema

    Stop sooner for chest tightness or persistent cough.
- id: transbronchial-biopsy-complications
  front: What are the two main complications of transbronchial biopsy?
  back: |
    Pneumothorax and bleeding
- id: endobronchial-ultrasound-main-use
  front: What is the main use of linear endobronchial ultrasound (EBUS)?
  back: |
    Needle sampling of mediastinal and hilar lymph nodes

    Navigational bronchoscopy is for peripheral nodules.
- id: guillain-barre-twenty-thirty-forty
  front: What is the 20/30/40 rule in Guillain-Barré syndrome?
  back: |
    VC under 20 mL/kg, MIP weaker than −30, or MEP under 40 cm H₂O

    Any one warns that ventilation is likely to be needed.
- id: transfusion-lung-injury-window
  front: How soon after a transfusion does TRALI begin?
  back: |
    Within 6 hours

    It is pulmonary edema without circulatory overload.
