id: two-months-of-cough
title: Two months of cough
setting: ED
outlineCode: DCJ.infection
caseText: >-
  You are called to give a nebulizer treatment to a 44-year-old man in a curtained bay of a
  crowded emergency department. He has coughed for two months, sweats at night and has lost 8
  kg. He lives in a shelter.
steps:
  - prompt: |
      He is thin and coughs often, but is in no distress. There are crackles below the right
      clavicle and no wheezes.

      What should you do first?
    vitalSigns: { heartRate: 98, respiratoryRate: 20, spo2Percent: 95, bloodPressure: 118/72 }
    options:
      - text: Give the treatment where he is
        points: -2
        feedback: He has no bronchospasm, and provoking cough in an open bay exposes everyone nearby.
        caseUpdate: He coughs hard for 10 minutes. The charge nurse moves him to airborne isolation and lists those exposed.
      - text: Send him to wait for a chest radiograph
        points: -1
        feedback: He needs imaging, but only after the source is controlled.
        caseUpdate: Radiology sends him back from a full waiting room, and he is placed in airborne isolation.
      - text: Mask him and arrange airborne isolation
        points: 2
        feedback: His history suggests tuberculosis, and isolation begins on suspicion.
        caseUpdate: He is moved to a negative-pressure room, and the physician cancels the nebulizer.
      - text: Begin droplet precautions in the bay
        points: 0
        feedback: Curtains and surgical masks on staff do not stop particles that stay airborne.
        caseUpdate: The infection prevention nurse has him moved to a negative-pressure room.
  - prompt: |
      He is in a negative-pressure room with the door closed. You are about to go in to finish your
      assessment.

      Which protection do you need?
    vitalSigns: { heartRate: 96, respiratoryRate: 20, spo2Percent: 95, bloodPressure: 118/72 }
    options:
      - text: None while he wears a mask
        points: -1
        feedback: His mask reduces what he releases but does not clear the room's air.
        caseUpdate: Through the window you see him lower his mask to drink. You put on an N95.
      - text: A surgical mask and a face shield
        points: -1
        feedback: Air passes around both.
        caseUpdate: A colleague stops you at the door and hands you an N95 in your size.
      - text: A gown and gloves
        points: -2
        feedback: Tuberculosis is inhaled, and these leave your airway unprotected.
        caseUpdate: A colleague points to the sign, and you put on an N95.
      - text: A fit-tested N95 respirator
        points: 2
        feedback: A sealed respirator filters the small particles that carry tuberculosis.
        caseUpdate: You clean your hands, check the seal and go in.
  - prompt: |
      A portable radiograph shows a cavity in the right upper lobe. He has never been treated for
      tuberculosis.

      Which testing should you recommend?
    vitalSigns: { heartRate: 96, respiratoryRate: 20, spo2Percent: 95, bloodPressure: 120/74 }
    options:
      - text: A tuberculin skin test, read in 48 to 72 hours
        points: 0
        feedback: This takes days and cannot confirm or exclude active disease.
        caseUpdate: The physician orders sputum instead of waiting.
      - text: Bronchoscopy with lavage today
        points: -1
        feedback: It is invasive and exposes staff, so it is kept for when sputum gives no answer.
        caseUpdate: The pulmonologist asks for sputum first.
      - text: Sputum for acid-fast smear, culture and PCR
        points: 2
        feedback: Three specimens, with a rapid molecular test, confirm active disease and show drug susceptibility.
        caseUpdate: Three sputum specimens and an HIV test are ordered.
      - text: An interferon-gamma release assay
        points: 0
        feedback: It cannot separate latent from active infection, and can be negative in active disease.
        caseUpdate: The physician points out that neither result would settle the question, and orders sputum.
  - prompt: |
      Despite coaching, his cough is dry, and he produces only saliva. He has no history of asthma.

      How should you obtain the specimen?
    vitalSigns: { heartRate: 94, respiratoryRate: 18, spo2Percent: 95, bloodPressure: 120/74 }
    options:
      - text: Give hypertonic saline aerosol in his room
        points: 2
        feedback: Induction has a good yield, and the isolation room contains the aerosol.
        caseUpdate: After 15 minutes he produces 5 mL of thick sputum.
      - text: Give hypertonic saline in the spirometry room
        points: -2
        feedback: An ordinary room would expose staff and later patients.
        caseUpdate: The laboratory refuses the booking. Induction in his own room succeeds.
      - text: Perform nasotracheal suctioning
        points: 0
        feedback: This is needlessly invasive for a cooperative patient who can cough.
        caseUpdate: He declines the catheter. Induction in his room succeeds.
      - text: Send the saliva that he has produced
        points: -1
        feedback: Saliva can give a falsely reassuring result.
        caseUpdate: The laboratory asks for a better specimen. Induction in his room succeeds.
  - prompt: |
      The smear is strongly positive, and PCR detects tuberculosis without rifampin resistance.
      Four drugs are started. That evening he coughs up about 60 mL of blood, which then stops. An
      urgent CT angiogram is ordered.

      How should he travel to the scanner?
    vitalSigns: { heartRate: 102, respiratoryRate: 20, spo2Percent: 94, bloodPressure: 122/76 }
    options:
      - text: In a respirator that has an exhalation valve
        points: -1
        feedback: The valve lets his breath out unfiltered.
        caseUpdate: The nurse notices the valve and exchanges it for a surgical mask.
      - text: In a surgical mask, with no waiting
        points: 2
        feedback: Source control and a direct route keep exposure to a minimum.
        caseUpdate: Radiology clears the room in advance, and he is back in 20 minutes.
      - text: Only after his smears have become negative
        points: -1
        feedback: Isolation must not delay an essential test.
        caseUpdate: The physician explains that the bleeding could recur, and he goes in a surgical mask.
      - text: Unmasked, since his treatment has now begun
        points: -2
        feedback: One dose does not make a smear-positive patient noninfectious.
        caseUpdate: He is stopped at the door and given a surgical mask.
  - prompt: |
      CT shows no vessel that needs embolization, and the bleeding does not return. On the third
      day of treatment he feels a little better but still coughs, and his smear is strongly
      positive. He is lonely, and the unit needs the room.

      What should you recommend?
    vitalSigns: { heartRate: 84, respiratoryRate: 16, spo2Percent: 96, bloodPressure: 118/74 }
    options:
      - text: Discharge him to the shelter with his pills
        points: -2
        feedback: A crowded shelter is a high-risk setting, and unsupported treatment often fails.
        caseUpdate: Public health halts the discharge until separate housing is found.
      - text: Continue isolation and help him phone family
        points: 2
        feedback: He is still likely to be infectious. Explanation and contact with others make isolation easier to bear.
        caseUpdate: He agrees to stay and calls his sister. Public health arranges housing, supported treatment and contact tracing.
      - text: Move him to a shared room on the ward
        points: -2
        feedback: Three days of treatment with a positive smear is not enough to protect other inpatients.
        caseUpdate: Infection prevention blocks the move, and he remains in isolation.
      - text: Prop his door open so that he can see people
        points: -1
        feedback: An open door defeats the room's negative pressure.
        caseUpdate: The pressure alarm sounds. You close the door and find him a phone.
