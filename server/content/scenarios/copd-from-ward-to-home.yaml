id: copd-from-ward-to-home
title: Going home with COPD
setting: floor
outlineCode: DCJ.chronicLung
caseText: >-
  A 68-year-old man is recovering from his second COPD admission this year and should go home tomorrow. His usual FEV₁ is 38% of predicted. He smoked a pack a day until admission, lives with his wife and has stopped going out because of dyspnea.
steps:
  - prompt: |
      He has had a triple-therapy dry powder inhaler for 6 months and refills it on time. He says that it has never done much.

      What should you assess first?
    vitalSigns: { heartRate: 88, respiratoryRate: 20, spo2Percent: 91, bloodPressure: 132/78 }
    options:
      - text: His spirometry before and after albuterol
        points: 0
        feedback: The diagnosis is known, and values during recovery would not change the plan.
        caseUpdate: The test shows severe obstruction. His nurse then asks you to watch him use the inhaler.
      - text: His response to a week without the inhaler
        points: -2
        feedback: Withdrawing maintenance therapy just after an exacerbation invites another.
        caseUpdate: The physician declines and asks you to check his technique.
      - text: His technique with the inhaler
        points: 2
        feedback: A drug cannot be judged until you have seen it taken.
        caseUpdate: He takes out the inhaler and shows you how he uses it.
      - text: His blood eosinophil count
        points: 0
        feedback: It can guide drug choice, but this week's prednisone will have suppressed it.
        caseUpdate: The count is near zero and unhelpful. You go on to watch him use the inhaler.
  - prompt: |
      He loads the dose properly but inhales weakly. After coaching, his peak inspiratory flow against the device's resistance is 25 L/min.

      What should you recommend?
    vitalSigns: { heartRate: 90, respiratoryRate: 20, spo2Percent: 91, bloodPressure: 130/78 }
    options:
      - text: The same powder inhaler taken twice as often each day
        points: -1
        feedback: He cannot disperse the powder, and extra doses exceed the labeled limit.
        caseUpdate: The pharmacist rejects the order and supplies a metered-dose inhaler with a chamber.
      - text: The same inhaler with written instructions
        points: 0
        feedback: He knows the steps. A leaflet cannot give him more inspiratory flow.
        caseUpdate: He does no better that evening and is changed to a metered-dose inhaler with a chamber.
      - text: Triple therapy by metered-dose inhaler and chamber
        points: 2
        feedback: This keeps all three drug classes and works with a slow, gentle breath.
        caseUpdate: He demonstrates the new inhaler and chamber correctly on his second try.
      - text: Nebulized albuterol in place of the inhaler
        points: -1
        feedback: A nebulizer suits his flow, but albuterol alone does not prevent exacerbations.
        caseUpdate: The physician keeps all three drug classes and orders them by metered-dose inhaler with a chamber.
  - prompt: |
      At rest on room air, his gas shows pH 7.41, PaCO₂ 46 mm Hg, PaO₂ 52 mm Hg and HCO₃⁻ 28 mEq/L. His SpO₂ is 91% on 1 L/min at rest and 90% on 2 L/min while walking.

      Which home oxygen plan is best?
    vitalSigns: { heartRate: 92, respiratoryRate: 20, spo2Percent: 86, bloodPressure: 134/80 }
    options:
      - text: Continuous at the tested flows, with a later retest
        points: 2
        feedback: A PaO₂ of 55 mm Hg or less qualifies him. Many patients recover, so retest within about 3 months.
        caseUpdate: A concentrator and portable cylinders are ordered, and a retest is booked.
      - text: Only during sleep, at 1 L/min, for the rest of his life
        points: 0
        feedback: Benefit requires at least 15 hours a day, and his long-term need is not yet known.
        caseUpdate: The physician prescribes continuous use at the tested flows and books a retest.
      - text: Continuous at 4 L/min, to keep his SpO₂ above 96%
        points: -2
        feedback: Excess oxygen brings no benefit and can raise his PaCO₂.
        caseUpdate: He becomes drowsy on 4 L/min and recovers at the tested flows, which are then prescribed.
      - text: Only when he feels breathless, at 2 L/min
        points: -1
        feedback: Dyspnea is a poor guide to hypoxemia, and he is hypoxemic even at rest.
        caseUpdate: The order is rewritten for 1 L/min at rest and 2 L/min with activity, with a retest.
  - prompt: |
      He wants to stay off cigarettes but has strong cravings. At home he lit his first one within 5 minutes of waking. Two unaided attempts to quit have failed.

      What should you recommend?
    vitalSigns: { heartRate: 86, respiratoryRate: 18, spo2Percent: 91, bloodPressure: 130/76 }
    options:
      - text: A nicotine patch, lozenges and follow-up counseling
        points: 2
        feedback: Combined replacement with support for at least a month after discharge suits high dependence.
        caseUpdate: His cravings ease. He and his wife agree to allow no smoking or flames in the home.
      - text: A referral to a telephone quit line
        points: 1
        feedback: Counseling helps, and it works much better with medication.
        caseUpdate: He accepts the referral. The physician adds a patch and lozenges, and you review fire safety.
      - text: A few cigarettes a day with the oxygen turned down
        points: -2
        feedback: Smoking with oxygen at any flow can cause fatal burns.
        caseUpdate: His nurse corrects the advice at once. Nicotine replacement and counseling are arranged.
      - text: Another unaided attempt, now that he is more motivated
        points: -1
        feedback: Most unaided attempts fail, and a relapse near oxygen could cause a fire.
        caseUpdate: He asks for a cigarette that evening. Nicotine replacement and counseling are arranged.
  - prompt: |
      His vaccinations are updated and he has a written action plan. He has no heart disease. His wife asks how he can get his strength back.

      What should you advise?
    vitalSigns: { heartRate: 84, respiratoryRate: 18, spo2Percent: 91, bloodPressure: 128/76 }
    options:
      - text: Start rehabilitation once he is off oxygen
        points: -1
        feedback: Oxygen is no barrier to training, and waiting loses the period of greatest benefit.
        caseUpdate: The program coordinator explains that he can train on oxygen and books him in.
      - text: Start rehabilitation within 3 weeks
        points: 2
        feedback: Pulmonary rehabilitation soon after an admission improves function and reduces readmission.
        caseUpdate: He leaves with an intake appointment in 2 weeks.
      - text: Walk on his own as much as he can
        points: 1
        feedback: Activity is good, but a man who fears dyspnea gains more from a supervised program.
        caseUpdate: He hardly leaves his chair. His clinic refers him to pulmonary rehabilitation.
      - text: Rest and avoid anything that causes dyspnea
        points: -2
        feedback: Inactivity weakens his muscles, which makes him breathless with even less effort.
        caseUpdate: He is weaker at his clinic visit and is referred to pulmonary rehabilitation.
  - prompt: |
      At his first rehabilitation session, his SpO₂ falls to 85% on the treadmill at 2 L/min, with a good signal. He rates his dyspnea 4 out of 10 and has no chest pain.

      What should you do?
    vitalSigns: { heartRate: 112, respiratoryRate: 26, spo2Percent: 85, bloodPressure: 152/82 }
    options:
      - text: Carry on, since his dyspnea is on target
        points: -1
        feedback: The effort is right, but sustained desaturation should be corrected.
        caseUpdate: His SpO₂ falls to 81%. After a rest, he finishes on 3 L/min.
      - text: Slow down and coach pursed-lip breathing
        points: 1
        feedback: Both can help, but more oxygen would preserve the training load.
        caseUpdate: His SpO₂ reaches only 87%. It rises to 91% on 3 L/min.
      - text: Pause, raise the oxygen flow and resume
        points: 2
        feedback: Titrating oxygen to keep SpO₂ at 88 to 90% or more lets him train at a useful intensity.
        caseUpdate: He finishes the session at 91% on 3 L/min.
      - text: Limit him to seated stretching from now on
        points: -1
        feedback: Correctable desaturation is no reason to give up endurance training.
        caseUpdate: The medical director returns him to the treadmill on 3 L/min, and he does well.
  - prompt: |
      After 8 weeks he is still not smoking. His 6-minute walk has risen from 230 to 295 m on the same oxygen flow. He is discouraged because his FEV₁ is unchanged.

      What should you recommend?
    vitalSigns: { heartRate: 78, respiratoryRate: 16, spo2Percent: 92, bloodPressure: 126/74 }
    options:
      - text: Request daily prednisone to raise his FEV₁
        points: -2
        feedback: Long-term prednisone would weaken the muscles that he has just rebuilt.
        caseUpdate: His physician declines and encourages him to keep exercising.
      - text: End his training, as he has reached his goal
        points: -1
        feedback: The gains fade within months without continued exercise.
        caseUpdate: Six months later he has lost most of the distance and enrolls again.
      - text: Explain the gain and plan ongoing exercise
        points: 2
        feedback: His 65-m gain is about twice the meaningful difference. Training does not change FEV₁, and its benefit lasts only if he stays active.
        caseUpdate: He joins a maintenance class and walks to the store with his wife most days.
      - text: Repeat the spirometry with full lung volumes
        points: 0
        feedback: An unchanged FEV₁ is expected and needs no investigation.
        caseUpdate: The results are as before. The team explains his progress and offers a maintenance class.
