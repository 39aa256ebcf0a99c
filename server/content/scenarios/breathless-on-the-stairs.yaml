id: breathless-on-the-stairs
title: Breathless on the stairs
setting: PFTLab
outlineCode: DCJ.chronicLung
caseText: >-
  A 61-year-old bus driver is referred for 2 years of worsening breathlessness and a morning
  cough. She has smoked a pack a day for 40 years and now walks more slowly than friends her
  age. She uses no inhalers and has never needed treatment for a chest illness.
steps:
  - prompt: |
      She is comfortable at rest. Breath sounds are quiet, with a long expiration, and there is no
      edema. A recent ECG and blood count were normal.

      Which test should you recommend first?
    vitalSigns: { heartRate: 82, respiratoryRate: 18, spo2Percent: 93, bloodPressure: 132/80 }
    options:
      - text: Spirometry before and after albuterol
        points: 2
        feedback: Her symptoms and smoking suggest COPD, and the diagnosis needs obstruction that persists after a bronchodilator.
        caseUpdate: You find no contraindications and demonstrate the maneuver.
      - text: A methacholine challenge
        points: -1
        feedback: Provoking the airways before baseline airflow is known is unsafe.
        caseUpdate: The medical director changes the order to spirometry.
      - text: An arterial blood gas on room air
        points: 0
        feedback: With an SpO₂ of 93% and no signs of CO₂ retention, a puncture adds little now.
        caseUpdate: It shows mild hypoxemia and no cause. Spirometry is ordered.
      - text: A 2-week diary of peak flow readings
        points: 0
        feedback: Peak flow can show variability, but it cannot confirm or exclude COPD.
        caseUpdate: Her readings are low and steady. She returns for spirometry.
  - prompt: |
      Her first three efforts start sharply, but each ends after about 3 seconds while volume is
      still rising. The FVCs are 1.95, 2.20 and 1.80 L. The software suggests possible restriction.

      What should you do next?
    vitalSigns: { heartRate: 88, respiratoryRate: 20, spo2Percent: 93, bloodPressure: 134/82 }
    options:
      - text: Recalibrate the spirometer
        points: 0
        feedback: The curves show a problem with technique.
        caseUpdate: The device passes. You then coach her to keep blowing, and she reaches a plateau.
      - text: Rest her, then coach a longer exhalation
        points: 2
        feedback: She has not emptied her lungs. A short blow lowers FVC and inflates FEV₁/FVC.
        caseUpdate: With encouragement she reaches a plateau three times, with matching results.
      - text: Report the best effort as restriction
        points: -2
        feedback: The efforts are incomplete, and spirometry alone can never confirm restriction.
        caseUpdate: The physician rejects the study. She has to return, and with coaching she exhales fully.
      - text: Give albuterol and move on
        points: -1
        feedback: Without a valid baseline, her response cannot be measured.
        caseUpdate: The comparison is unusable. The study is repeated another day with complete efforts.
  - prompt: |
      Valid efforts give an FEV₁ of 1.30 L and an FVC of 2.70 L. After albuterol they are 1.38 L
      and 2.78 L. Her predicted FEV₁ is 2.45 L and predicted FVC is 3.10 L.

      How should you describe these results, using GOLD grades?
    vitalSigns: { heartRate: 92, respiratoryRate: 18, spo2Percent: 94, bloodPressure: 130/80 }
    options:
      - text: Obstruction that reverses with albuterol
        points: -1
        feedback: A rise of 80 mL is far short of 10% of predicted, and the ratio is still low.
        caseUpdate: The physician corrects the report to persistent obstruction and orders lung volumes and a DLCO.
      - text: Mixed obstruction and restriction
        points: -1
        feedback: Her FVC is about 90% of predicted, which makes restriction very unlikely.
        caseUpdate: The physician reads it as obstruction alone and orders lung volumes and a DLCO.
      - text: Very severe, persistent obstruction
        points: 0
        feedback: The pattern is right, but very severe means an FEV₁ below 30% of predicted.
        caseUpdate: The grade is corrected to moderate. Lung volumes and a DLCO are ordered.
      - text: Moderate, persistent obstruction
        points: 2
        feedback: The ratio stays at 0.50, and FEV₁ is 56% of predicted. It rose by only 3% of predicted.
        caseUpdate: The physician agrees and orders lung volumes and a DLCO.
  - prompt: |
      TLC is 124% of predicted and residual volume is 175%. DLCO, adjusted for hemoglobin and
      carboxyhemoglobin, is 48% of predicted.

      Which process best explains these findings?
    vitalSigns: { heartRate: 84, respiratoryRate: 18, spo2Percent: 93, bloodPressure: 130/78 }
    options:
      - text: Chronic bronchitis
        points: 0
        feedback: Airway disease alone usually leaves the DLCO near normal.
        caseUpdate: A chest CT shows that the main problem is emphysema.
      - text: Emphysema
        points: 2
        feedback: Lost recoil explains the large volumes, and lost alveolar surface explains the low DLCO.
        caseUpdate: A chest CT confirms emphysema, with no nodules.
      - text: Pulmonary fibrosis
        points: -1
        feedback: Fibrosis lowers the DLCO, but it also shrinks the lungs.
        caseUpdate: A chest CT shows emphysema and no fibrosis.
      - text: Asthma
        points: -1
        feedback: The DLCO is normal or high in asthma, and this label would lead to different treatment.
        caseUpdate: The physician questions the low DLCO. A chest CT shows emphysema.
  - prompt: |
      COPD with emphysema is diagnosed, and an alpha-1 antitrypsin level is sent. She says that her
      worst moments come when she hurries across the bus depot.

      Which assessment should you add?
    vitalSigns: { heartRate: 82, respiratoryRate: 18, spo2Percent: 93, bloodPressure: 128/78 }
    options:
      - text: Overnight oximetry at home
        points: 0
        feedback: Her symptoms occur with exertion, so a night study will not explain them.
        caseUpdate: The night is unremarkable. On a later walk test, her lowest SpO₂ is 90%.
      - text: Maximal respiratory pressures
        points: 0
        feedback: Nothing suggests a neuromuscular disease.
        caseUpdate: The pressures are adequate. On a walk test, her lowest SpO₂ is 90%.
      - text: A 6-minute walk with pulse oximetry
        points: 2
        feedback: A low DLCO predicts desaturation with activity, and the distance gives a baseline.
        caseUpdate: She walks 340 m, and her lowest SpO₂ is 90%.
      - text: A maximal cardiopulmonary exercise test
        points: 1
        feedback: It would show her limits, but a simpler test answers the question.
        caseUpdate: The wait is long, so a walk test is done. Her lowest SpO₂ is 90%.
  - prompt: |
      Her alpha-1 antitrypsin level is normal, and blood eosinophils are 80/µL. Her mMRC dyspnea
      grade is 2, and SpO₂ stays at 90% or more when she walks. She accepts help to stop smoking,
      vaccination and pulmonary rehabilitation.

      Which treatment should you also recommend?
    vitalSigns: { heartRate: 80, respiratoryRate: 16, spo2Percent: 93, bloodPressure: 128/78 }
    options:
      - text: An inhaled corticosteroid alone
        points: -1
        feedback: It is not used alone in COPD, and her low eosinophil count predicts little benefit.
        caseUpdate: The physician prescribes two long-acting bronchodilators instead, and her walking improves.
      - text: Albuterol only, as needed
        points: 0
        feedback: She needs a reliever, but daily symptoms call for maintenance treatment.
        caseUpdate: She is still limited a month later and improves once long-acting bronchodilators are added.
      - text: A LAMA and LABA in one inhaler
        points: 2
        feedback: Two long-acting bronchodilators suit a patient with this much dyspnea and no exacerbations.
        caseUpdate: She learns the inhaler. Three months later she is not smoking and walks 395 m.
      - text: Continuous oxygen at 2 L/min
        points: -1
        feedback: Her saturation does not warrant it, and oxygen is a fire hazard while she still smokes.
        caseUpdate: Oxygen is not ordered. She starts long-acting bronchodilators and improves.
