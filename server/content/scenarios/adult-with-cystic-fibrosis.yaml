id: adult-with-cystic-fibrosis
title: Adult with cystic fibrosis
setting: floor
outlineCode: DCJ.chronicLung
caseText: A 27-year-old woman with cystic fibrosis and chronic Pseudomonas infection is admitted after 10 days of worsening cough, darker sputum and a 2 kg weight loss. Her genotype is not eligible for a CFTR modulator. Her usual FEV₁ is 62% of predicted. Since starting a new job, she has often skipped airway clearance.
steps:
  - prompt: |
      She has coarse crackles over both upper lobes, with no chest pain or hemoptysis. Her
      radiograph shows bronchiectasis and mucus plugging, worst in the right upper lobe.

      Which tests should you recommend?
    vitalSigns:
      heartRate: 102
      respiratoryRate: 22
      spo2Percent: 93
      bloodPressure: 116/72
    options:
      - text: Spirometry and a sputum culture
        points: 2
        feedback: FEV₁ measures the decline and tracks recovery, and the culture identifies current organisms.
        caseUpdate: She completes spirometry and produces a good specimen.
      - text: Bronchoscopy with alveolar lavage
        points: -1
        feedback: An invasive sample is unnecessary when she can cough up sputum.
        caseUpdate: She produces a specimen while waiting. Spirometry is done instead.
      - text: A methacholine challenge test
        points: -2
        feedback: Provoking bronchospasm during an exacerbation is unsafe and uninformative.
        caseUpdate: The laboratory declines and performs simple spirometry. A sputum culture is sent.
      - text: A repeat sweat chloride test
        points: 0
        feedback: Her diagnosis is established, and the result will not guide this admission.
        caseUpdate: The physician cancels it and orders spirometry and a sputum culture.
  - prompt: |
      FEV₁ is 47% of predicted, and intravenous antibiotics are started. Her home plan is vest
      therapy twice a day, with albuterol, hypertonic saline and dornase alfa. She has
      troublesome reflux.

      Which clearance plan should you recommend?
    vitalSigns:
      heartRate: 98
      respiratoryRate: 22
      spo2Percent: 93
      bloodPressure: 114/70
    options:
      - text: Upright vest therapy with huffing four times a day
        points: 2
        feedback: Clearance is intensified during an exacerbation, while her usual aerosols continue.
        caseUpdate: She clears large amounts of sputum with each session.
      - text: Rest from clearance until the antibiotics take effect
        points: -1
        feedback: Antibiotics do not remove the mucus that is blocking her airways.
        caseUpdate: She is more congested by morning. Vest therapy is started four times a day.
      - text: Head-down drainage with percussion after each meal
        points: -1
        feedback: Tilting on a full stomach promotes reflux and aspiration.
        caseUpdate: She vomits during the first session. The plan is changed to upright vest therapy four times a day.
      - text: Incentive spirometry added to her home schedule
        points: 0
        feedback: Deep breaths alone add little to mucus transport.
        caseUpdate: Her congestion persists, and vest therapy is increased to four times a day.
  - prompt: |
      The next day she has chest tightness and wheezing just after 7% saline. It resolves with
      albuterol. The record shows that her scheduled albuterol had been missed that morning.

      What should you recommend for later sessions?
    vitalSigns:
      heartRate: 108
      respiratoryRate: 24
      spo2Percent: 92
      bloodPressure: 122/76
    options:
      - text: Give albuterol before the saline and reassess
        points: 2
        feedback: Hypertonic saline can provoke bronchospasm, which pretreatment usually prevents.
        caseUpdate: With albuterol first, she tolerates the next dose well.
      - text: Substitute acetylcysteine for the saline
        points: -1
        feedback: It also causes bronchospasm and has little evidence of benefit in cystic fibrosis.
        caseUpdate: She wheezes again. The team returns to saline, given after albuterol.
      - text: Remove hypertonic saline from her plan for good
        points: 0
        feedback: One reaction without pretreatment is a poor reason to give up a useful drug.
        caseUpdate: Her sputum thickens. Saline is restarted after albuterol and is well tolerated.
      - text: Mix the saline with her dornase alfa
        points: -1
        feedback: Dornase alfa should be nebulized alone, and mixing does not prevent bronchospasm.
        caseUpdate: The pharmacist rejects the mixture. She tolerates saline given after albuterol.
  - prompt: |
      On day 4 she feels gurgling in the right upper chest and coughs up about 300 mL of bright
      red blood. She is alert and coughing strongly. You call the response team and apply
      oxygen.

      What should you do next?
    vitalSigns:
      heartRate: 122
      respiratoryRate: 28
      spo2Percent: 89
      bloodPressure: 104/64
    options:
      - text: Apply bilevel pressure by face mask
        points: -2
        feedback: A sealed mask keeps her from spitting out blood and promotes aspiration.
        caseUpdate: The mask fills with blood. The team removes it and turns her right side down.
      - text: Start the vest to clear the blood
        points: -2
        feedback: Oscillation may dislodge a forming clot.
        caseUpdate: The bleeding increases. The team stops the vest and turns her right side down.
      - text: Turn her onto her left side
        points: -2
        feedback: This lets blood drain from the right lung into the left.
        caseUpdate: Her saturation falls until the team turns her right side down.
      - text: Turn her onto her right side
        points: 2
        feedback: Placing the suspected bleeding side down keeps blood out of the other lung.
        caseUpdate: She coughs the blood clear, and her saturation improves.
  - prompt: |
      The bleeding slows but recurs an hour later. Clotting tests are sent, and urgent bronchial
      artery embolization is arranged. Her evening treatments are due.

      What should you recommend until the bleeding is controlled?
    vitalSigns:
      heartRate: 112
      respiratoryRate: 24
      spo2Percent: 94
      bloodPressure: 108/66
    options:
      - text: Give all treatments as scheduled
        points: -2
        feedback: Vigorous clearance and an irritant aerosol can restart major bleeding.
        caseUpdate: She bleeds again during the saline. Treatment is stopped, and she goes for embolization.
      - text: Hold the intravenous antibiotics
        points: -1
        feedback: Treating the infection is part of treating the hemoptysis.
        caseUpdate: The physician continues antibiotics and holds the vest and saline. Embolization succeeds.
      - text: Replace the vest with manual percussion
        points: -1
        feedback: All clearance techniques are paused during massive hemoptysis.
        caseUpdate: The physician holds clearance and saline altogether. Embolization succeeds.
      - text: Hold the vest and hypertonic saline
        points: 2
        feedback: Both can disturb the clot in massive hemoptysis. Antibiotics continue because infection drives the bleeding.
        caseUpdate: She rests, and an enlarged right bronchial artery is embolized that night.
  - prompt: |
      The bleeding does not return, and clearance is gradually resumed. On day 14, FEV₁ is 60%
      of predicted. She says that she travels for work and cannot take the vest with her.

      What should you recommend for discharge?
    vitalSigns:
      heartRate: 80
      respiratoryRate: 16
      spo2Percent: 97
      bloodPressure: 116/72
    options:
      - text: Reserve airway clearance for days when sputum increases
        points: -1
        feedback: Daily clearance is recommended in cystic fibrosis, even when well.
        caseUpdate: Her cough returns within a month. The clinic starts daily PEP therapy.
      - text: Double the dornase alfa on trips in place of clearance
        points: -1
        feedback: Thinned mucus still has to be moved out of the airways.
        caseUpdate: She becomes congested while away. The clinic restores her dose and teaches PEP therapy.
      - text: Stress the risks and prescribe the same vest schedule
        points: 0
        feedback: A warning does not remove the barrier that she has described.
        caseUpdate: She misses sessions on every trip until the clinic teaches her to use a PEP device.
      - text: Choose a portable method with her and check her technique
        points: 2
        feedback: No technique is best for everyone, so the one that she will use daily is the right one.
        caseUpdate: She chooses a PEP device with huffing. At follow-up she is using it twice a day, and her FEV₁ is back to baseline.
