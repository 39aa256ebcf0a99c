id: too-sleepy-to-finish-lunch
title: Too sleepy to finish lunch
setting: floor
outlineCode: DCJ.otherMedical
caseText: >-
  A 52-year-old man with a BMI of 51 kg/m² was admitted yesterday with leg cellulitis. He has
  never smoked and has received no opioids or sedatives. His partner reports loud snoring and
  months of morning headaches. His predicted body weight is 70 kg.
steps:
  - prompt: |
      Oxygen was raised to 6 L/min overnight for desaturation. He now dozes off in mid-sentence but
      wakes to voice and moves all limbs. Glucose is normal. His admission serum bicarbonate was 33
      mEq/L.

      Which test should you recommend first?
    vitalSigns: { heartRate: 96, respiratoryRate: 22, spo2Percent: 98, bloodPressure: 148/88 }
    options:
      - text: A CT scan of the head
        points: 0
        feedback: He has no focal signs, and lying flat may worsen his breathing.
        caseUpdate: The physician asks for a blood gas before he leaves the floor.
      - text: Bedside spirometry
        points: 0
        feedback: He is too sleepy to give a valid effort.
        caseUpdate: The efforts are unusable. A blood gas is drawn.
      - text: Overnight pulse oximetry
        points: -1
        feedback: He needs an answer now, and oximetry does not measure CO₂.
        caseUpdate: He grows sleepier, and the nurse calls for a blood gas.
      - text: An arterial blood gas
        points: 2
        feedback: Sleepiness, obesity and a high bicarbonate suggest CO₂ retention, which the SpO₂ cannot show.
        caseUpdate: You draw a radial sample and run it at once.
  - prompt: |
      His pH is 7.26, PaCO₂ 78 mm Hg, PaO₂ 118 mm Hg and HCO₃⁻ 34 mEq/L. When roused, he follows
      commands, coughs and swallows.

      What should you recommend?
    vitalSigns: { heartRate: 98, respiratoryRate: 22, spo2Percent: 98, bloodPressure: 150/88 }
    options:
      - text: Immediate endotracheal intubation
        points: -1
        feedback: His airway may be difficult, and a mask is likely to work.
        caseUpdate: The intensivist chooses a closely monitored trial of bilevel ventilation.
      - text: Bilevel ventilation with less oxygen
        points: 2
        feedback: He has acute-on-chronic ventilatory failure, worsened by excess oxygen, and can protect his airway.
        caseUpdate: He is moved to a monitored bed and sat upright. The SpO₂ target is 88 to 92%.
      - text: Room air and a repeat gas in an hour
        points: -2
        feedback: Removing all oxygen at this PaCO₂ causes severe hypoxemia.
        caseUpdate: His SpO₂ falls to 72%. Oxygen is restarted with bilevel ventilation in a monitored bed.
      - text: CPAP with the same oxygen flow
        points: 0
        feedback: CPAP suits many stable patients, but acute acidemia needs inspiratory support.
        caseUpdate: His PaCO₂ barely changes. He is moved to a monitored bed for bilevel ventilation.
  - prompt: |
      On an IPAP of 16 and an EPAP of 5 cm H₂O, he falls asleep. He snores, and at times his chest
      heaves with no airflow while SpO₂ dips. Mask leak is small.

      Which change should you make?
    vitalSigns: { heartRate: 94, respiratoryRate: 20, spo2Percent: 84, bloodPressure: 146/86 }
    options:
      - text: Raise EPAP and IPAP together
        points: 2
        feedback: More EPAP holds the upper airway open, and raising IPAP equally preserves the pressure support.
        caseUpdate: At 21/10 cm H₂O, the snoring and dips stop.
      - text: Raise the backup rate
        points: 0
        feedback: Timed breaths cannot pass a closed airway.
        caseUpdate: The extra breaths move no air until the pressures are set to 21/10 cm H₂O.
      - text: Raise the oxygen concentration
        points: -1
        feedback: This hides the dips and leaves the obstruction.
        caseUpdate: The apneas lengthen. Oxygen is turned back and the pressures are set to 21/10 cm H₂O.
      - text: Raise only the IPAP
        points: 0
        feedback: His airway closes at the end of exhalation, before IPAP begins.
        caseUpdate: The apneas continue until the pressures are set to 21/10 cm H₂O.
  - prompt: |
      An hour later the airway stays open, but exhaled VT is only 320 mL. He wakes more easily. His
      pH is 7.29, PaCO₂ 74 mm Hg and HCO₃⁻ 34 mEq/L.

      What should you do next?
    vitalSigns: { heartRate: 92, respiratoryRate: 22, spo2Percent: 90, bloodPressure: 142/84 }
    options:
      - text: Change to high-flow oxygen
        points: -1
        feedback: He would lose the pressure that he needs for both airway and ventilation.
        caseUpdate: He obstructs again. Bilevel ventilation resumes at 26/10 cm H₂O.
      - text: Keep the settings
        points: 0
        feedback: The improvement is slight, and the small VT can be corrected.
        caseUpdate: The next gas is no better. IPAP is raised to 26 cm H₂O, and he improves.
      - text: Raise the IPAP
        points: 2
        feedback: His VT is under 5 mL/kg. A heavy chest wall needs more pressure support.
        caseUpdate: At 26/10 cm H₂O, his VT is about 500 mL and he steadily wakes.
      - text: Raise the EPAP
        points: -1
        feedback: With IPAP unchanged, this narrows the pressure support.
        caseUpdate: His VT falls. It reaches 500 mL once the pressures are changed to 26/10 cm H₂O.
  - prompt: |
      By day 4 he is alert and uses the mask only for sleep. Awake, his pH is 7.38, PaCO₂ 54 mm Hg
      and HCO₃⁻ 31 mEq/L. The team suspects obesity hypoventilation syndrome.

      Which workup best excludes other causes?
    vitalSigns: { heartRate: 82, respiratoryRate: 18, spo2Percent: 90, bloodPressure: 136/82 }
    options:
      - text: Spirometry, chest imaging and thyroid tests
        points: 2
        feedback: The diagnosis requires that lung, chest wall, neuromuscular and metabolic causes be considered first.
        caseUpdate: There is no obstruction or lung lesion. His strength and thyroid function are normal.
      - text: Echocardiography and a natriuretic peptide level
        points: 1
        feedback: These look for pulmonary hypertension and heart failure, which are consequences of his condition.
        caseUpdate: His right ventricle is mildly enlarged. Lung and thyroid tests show no other cause.
      - text: Bronchoscopy with lavage under sedation
        points: -1
        feedback: There is nothing to sample, and sedation is hazardous for him.
        caseUpdate: The pulmonologist declines. Noninvasive tests show no other cause.
      - text: Methacholine challenge and allergy tests
        points: 0
        feedback: Nothing suggests asthma, which rarely causes chronic hypercapnia.
        caseUpdate: The physician orders spirometry, imaging and thyroid tests instead. They show no other cause.
  - prompt: |
      He is ready to go home. The first available sleep laboratory appointment is in 8 weeks.

      What should you recommend until then?
    vitalSigns: { heartRate: 80, respiratoryRate: 16, spo2Percent: 91, bloodPressure: 134/80 }
    options:
      - text: Oxygen alone at night by nasal cannula
        points: -2
        feedback: Oxygen without ventilatory support contributed to this episode.
        caseUpdate: The pulmonologist changes the order to nighttime bilevel ventilation.
      - text: Bilevel ventilation at home during sleep
        points: 2
        feedback: After admission with ventilatory failure, support should continue until a sleep study can guide it.
        caseUpdate: He goes home with a device, a fitted mask and a follow-up call.
      - text: Acetazolamide as a breathing stimulant
        points: -1
        feedback: It does not hold the airway open or unload his breathing.
        caseUpdate: The pulmonologist prescribes nighttime bilevel ventilation instead.
      - text: No device until the study is complete
        points: -1
        feedback: Untreated patients have a higher risk of readmission and death.
        caseUpdate: His headaches return within a week, and home bilevel ventilation is arranged urgently.
  - prompt: |
      Three months later, a sleep study has shown severe obstructive apnea and his pressures have
      been titrated. He uses the device 7 hours a night, and his waking PaCO₂ is 44 mm Hg. He asks
      whether he can ever be free of it.

      What should you advise?
    vitalSigns: { heartRate: 76, respiratoryRate: 16, spo2Percent: 94, bloodPressure: 128/78 }
    options:
      - text: Continue it, since nothing else can help
        points: 0
        feedback: He should continue, but major weight loss can treat the cause.
        caseUpdate: He is discouraged until his physician offers a bariatric referral.
      - text: Stop it now that his PaCO₂ is normal
        points: -2
        feedback: His PaCO₂ is normal because he uses the device.
        caseUpdate: His sleepiness returns within weeks. He restarts it and is referred for weight treatment.
      - text: Stop it once he has lost 5% of his weight
        points: -1
        feedback: That much loss is healthy, but it rarely resolves hypoventilation.
        caseUpdate: His physician explains the larger goal and refers him for weight treatment.
      - text: Continue it and seek a bariatric assessment
        points: 2
        feedback: Resolving hypoventilation usually takes a sustained loss of about 25 to 30% of body weight.
        caseUpdate: He accepts the referral. His needs will be retested after he loses weight.
