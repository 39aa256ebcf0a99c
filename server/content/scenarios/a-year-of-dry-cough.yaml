id: a-year-of-dry-cough
title: A year of dry cough
setting: PFTLab
outlineCode: DCJ.chronicLung
caseText: >-
  A 66-year-old retired accountant has had a dry cough and slowly worsening exertional dyspnea for a year. He quit smoking 20 years ago. Two inhalers and a course of antibiotics have made no difference.
steps:
  - prompt: |
      You hear fine, late inspiratory crackles at both bases that do not clear with coughing. His fingers are clubbed. He has no wheeze, edema or neck vein distention.

      Which testing should you recommend?
    vitalSigns: { heartRate: 82, respiratoryRate: 22, spo2Percent: 94, bloodPressure: 128/76 }
    options:
      - text: Spirometry before and after albuterol
        points: 1
        feedback: Spirometry is a start, but it cannot confirm restriction or assess gas transfer.
        caseUpdate: His FVC is low and does not change. Lung volumes and DLCO are added.
      - text: Two weeks of home peak flow readings
        points: -1
        feedback: Peak flow is often normal in interstitial disease and would falsely reassure.
        caseUpdate: The diary is normal. He returns no better and has full lung function tests.
      - text: Spirometry, lung volumes and DLCO
        points: 2
        feedback: Crackles with clubbing suggest interstitial disease. Volumes confirm restriction, and DLCO tests gas transfer.
        caseUpdate: He completes all three tests with good effort.
      - text: A methacholine challenge test
        points: -1
        feedback: Asthma causes neither clubbing nor persistent crackles.
        caseUpdate: The baseline FVC is low, so the physician orders lung volumes and DLCO instead.
  - prompt: |
      FVC is 66%, TLC 64% and DLCO 44% of predicted. FEV₁/FVC is 0.85. A radiograph shows small lungs with fine lines at the bases.

      Which test should come next?
    vitalSigns: { heartRate: 84, respiratoryRate: 22, spo2Percent: 94, bloodPressure: 130/78 }
    options:
      - text: Maximal respiratory pressures
        points: 0
        feedback: Weakness restricts the lungs but does not cause clubbing or so low a DLCO.
        caseUpdate: His muscle strength is normal. A high-resolution CT is ordered.
      - text: Ventilation-perfusion scan
        points: 0
        feedback: Vascular disease lowers DLCO but does not explain the restriction and crackles.
        caseUpdate: The scan shows no sign of emboli. A high-resolution CT is ordered.
      - text: High-resolution CT
        points: 2
        feedback: Restriction with a low DLCO points to the lung tissue. The CT pattern may settle the diagnosis.
        caseUpdate: The scan is done that week.
      - text: Surgical lung biopsy
        points: -2
        feedback: Biopsy carries a risk of death in fibrosis and is unnecessary when CT is typical.
        caseUpdate: The surgeon asks for a high-resolution CT first.
  - prompt: |
      CT shows basal, subpleural honeycombing. No exposure, drug or autoimmune cause is found, and idiopathic pulmonary fibrosis is diagnosed. He says that he must stop halfway up his driveway.

      How should you assess his need for oxygen?
    vitalSigns: { heartRate: 80, respiratoryRate: 20, spo2Percent: 94, bloodPressure: 126/76 }
    options:
      - text: A 6-minute walk with oximetry
        points: 2
        feedback: In fibrosis, saturation often falls steeply with exercise while resting values are still normal.
        caseUpdate: You set up the corridor and walk him on room air.
      - text: No testing, as his SpO₂ is 94%
        points: -1
        feedback: A resting reading misses exertional hypoxemia.
        caseUpdate: He looks dusky on reaching the elevator, and you bring him back for a walk test.
      - text: An overnight oximetry recording
        points: 1
        feedback: Desaturation in sleep is common, but this would not explain his daytime limit.
        caseUpdate: The night shows only brief dips. A walk test is added.
      - text: A resting arterial blood gas
        points: 0
        feedback: His symptoms come with exertion, which a resting sample cannot assess.
        caseUpdate: His resting PaO₂ is 72 mm Hg. A walk test is added.
  - prompt: |
      On room air his SpO₂ falls to 83% while walking. On repeat walks it is 86% at the top setting of a small pulse-dose concentrator and 91% on 4 L/min of continuous flow.

      What should you recommend for activity?
    vitalSigns: { heartRate: 118, respiratoryRate: 34, spo2Percent: 83, bloodPressure: 150/82 }
    options:
      - text: Portable continuous flow at 4 L/min
        points: 2
        feedback: Prescribe the system and flow that kept him saturated during an actual walk.
        caseUpdate: With cylinders on a cart, he walks to the end of his street.
      - text: The pulse-dose unit, because it is lighter
        points: -1
        feedback: Pulse settings are not liters per minute, and small units fall behind at high breathing rates.
        caseUpdate: He still desaturates outdoors and is changed to continuous flow.
      - text: No more than 2 L/min, to avoid CO₂ retention
        points: -1
        feedback: He has no sign of hypercapnia, and this flow would leave him hypoxemic.
        caseUpdate: His walking SpO₂ is 86%, and the prescription is raised to 4 L/min.
      - text: Less walking, in place of oxygen
        points: -2
        feedback: Inactivity would add deconditioning to his lung disease.
        caseUpdate: His physician disagrees and prescribes 4 L/min for activity.
  - prompt: |
      He enrolls in pulmonary rehabilitation and asks whether any drug can help. His liver tests are normal.

      Which treatment should you expect to teach him about?
    vitalSigns: { heartRate: 80, respiratoryRate: 20, spo2Percent: 94, bloodPressure: 126/74 }
    options:
      - text: Nebulized acetylcysteine
        points: -1
        feedback: It does not slow fibrosis and may aggravate his cough.
        caseUpdate: The pulmonologist prescribes nintedanib instead.
      - text: Prednisone with azathioprine
        points: -2
        feedback: In a trial that added acetylcysteine, this combination increased deaths and admissions in idiopathic pulmonary fibrosis.
        caseUpdate: The pulmonologist explains the danger and prescribes nintedanib.
      - text: Tiotropium with olodaterol
        points: 0
        feedback: He has no airflow obstruction for bronchodilators to treat.
        caseUpdate: The pulmonologist stops his old inhalers and prescribes nintedanib.
      - text: Nintedanib or pirfenidone
        points: 2
        feedback: Antifibrotics slow the loss of FVC. Teach him about digestive effects and liver monitoring.
        caseUpdate: He starts nintedanib with meals and manages mild diarrhea with loperamide.
  - prompt: |
      Four months later his FVC has fallen from 66% to 56% of predicted, and he needs 6 L/min to walk. CT shows more fibrosis and nothing else. He is otherwise fit and wants all options.

      What is the priority now?
    vitalSigns: { heartRate: 88, respiratoryRate: 24, spo2Percent: 91, bloodPressure: 128/78 }
    options:
      - text: Repeat lung function tests in a year
        points: -2
        feedback: At this rate of decline, he may not survive a year.
        caseUpdate: His pulmonologist sees the results and calls the transplant center. He is listed.
      - text: Stopping rehabilitation to save energy
        points: -1
        feedback: Staying fit preserves function and improves his chances after surgery.
        caseUpdate: The team keeps him in the program and refers him for transplantation. He is listed.
      - text: A palliative care visit for symptoms
        points: 1
        feedback: Symptom care is valuable at any stage, but it should accompany a transplant evaluation.
        caseUpdate: His cough eases. The palliative team prompts a transplant referral, and he is listed.
      - text: Urgent lung transplant evaluation
        points: 2
        feedback: This rate of decline predicts early death. Referral is best made at diagnosis and cannot wait now.
        caseUpdate: The transplant center completes his evaluation and lists him.
  - prompt: |
      While on the list, he comes to the ED after a week of worsening dyspnea. CT shows new ground-glass opacities without embolism or heart failure. He is alert on a nonrebreathing mask, with pH 7.47, PaCO₂ 33 mm Hg and PaO₂ 52 mm Hg.

      Which support should you recommend?
    vitalSigns: { heartRate: 112, respiratoryRate: 32, spo2Percent: 88, bloodPressure: 136/80 }
    options:
      - text: Heated high-flow nasal oxygen
        points: 2
        feedback: It meets his high inspiratory demand and keeps him awake and mobile. Call the transplant center now.
        caseUpdate: His SpO₂ reaches 94%. He is moved to the transplant center and receives new lungs 9 days later.
      - text: An air-entrainment mask at 50%
        points: -1
        feedback: This would lower his FiO₂ when he is already hypoxemic.
        caseUpdate: His SpO₂ falls to 80%. He recovers on high flow and is moved to the transplant center.
      - text: Intubation and recruitment maneuvers
        points: -2
        feedback: Fibrotic lungs recruit poorly and rupture easily. Try noninvasive support first.
        caseUpdate: The transplant team asks for a high-flow trial instead. He stabilizes and is transferred.
      - text: Bilevel ventilation by face mask
        points: 1
        feedback: It may ease his effort, but his problem is oxygenation, and a mask is hard to wear for days.
        caseUpdate: He tires of the mask and does well on high flow. He is moved to the transplant center.
