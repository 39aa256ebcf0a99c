id: apartment-fire
title: Apartment fire
setting: ED
outlineCode: DCJ.trauma
caseText: >-
  A 39-year-old woman was carried from a smoke-filled bedroom 25 minutes ago. She has deep
  burns of the face, neck and entire circumference of the chest. She is confused and
  arrives on a nasal cannula at 4 L/min.
steps:
  - prompt: |
      She is moving air well for now. There is soot around her nose and mouth.

      What do you do about her oxygen?
    vitalSigns: { heartRate: 122, respiratoryRate: 28, spo2Percent: 99, bloodPressure: 108/66 }
    options:
      - text: Keep the cannula at its present flow
        points: -1
        feedback: A low FiO₂ clears carbon monoxide too slowly.
        caseUpdate: The physician replaces it with a nonrebreathing mask.
      - text: Change to a nonrebreathing mask at full flow
        points: 2
        feedback: Assume carbon monoxide poisoning, which a standard oximeter cannot detect.
        caseUpdate: The reservoir stays inflated while the team continues its survey.
      - text: Change to a 50% cool aerosol face mask
        points: 0
        feedback: This is more oxygen, but she needs the highest concentration available.
        caseUpdate: It is soon replaced with a nonrebreathing mask.
      - text: Wean the cannula to an SpO₂ of 94%
        points: -2
        feedback: The reading is unreliable, and less oxygen slows carbon monoxide clearance.
        caseUpdate: She grows more confused. The physician orders 100% oxygen.
  - prompt: |
      Over 10 minutes her voice becomes hoarse. Her palate is blistered, and you hear soft
      inspiratory stridor.

      What do you recommend?
    vitalSigns: { heartRate: 124, respiratoryRate: 30, spo2Percent: 100, bloodPressure: 104/64 }
    options:
      - text: Racemic epinephrine and review in an hour
        points: -1
        feedback: A vasoconstrictor cannot halt thermal edema.
        caseUpdate: Stridor worsens, and she is intubated with difficulty.
      - text: An 80:20 helium and oxygen mixture
        points: -2
        feedback: This removes the oxygen that she needs and delays a secure airway.
        caseUpdate: The physician stops it and intubates her.
      - text: Bilevel ventilation through an oronasal mask
        points: -2
        feedback: Confusion, facial burns and a closing airway all rule out a mask.
        caseUpdate: She obstructs and is intubated on the third attempt.
      - text: Intubation now by the most skilled operator
        points: 2
        feedback: Swelling will increase for hours, so this is the best chance to pass a tube.
        caseUpdate: A 7.5-mm tube passes through a swollen glottis, with a surgical kit at hand.
  - prompt: |
      The tube is confirmed, and she is on an FiO₂ of 1.0. The physician asks which tests will
      show what the smoke has done to oxygen transport and use.

      What do you request?
    vitalSigns: { heartRate: 126, respiratoryRate: 20, spo2Percent: 100, bloodPressure: 92/56 }
    options:
      - text: A portable chest radiograph
        points: 0
        feedback: It checks the tube but cannot show poisoning.
        caseUpdate: The lungs look clear. CO-oximetry and lactate are added.
      - text: CO-oximetry and lactate
        points: 2
        feedback: These measure carboxyhemoglobin and screen for cyanide toxicity.
        caseUpdate: The results return in minutes.
      - text: A gas with calculated saturation
        points: -1
        feedback: A saturation calculated from PaO₂ ignores carboxyhemoglobin.
        caseUpdate: It reads 100%. The physician adds CO-oximetry and lactate.
      - text: A blood cyanide level
        points: 0
        feedback: The result takes too long to guide treatment.
        caseUpdate: The sample is sent out. CO-oximetry and lactate are run meanwhile.
  - prompt: |
      Carboxyhemoglobin is 24% and lactate is 13 mmol/L. The pH is 7.15, PaCO₂ 36 mm Hg, HCO₃⁻
      12 mEq/L and PaO₂ 410 mm Hg. She is hypotensive despite fluid and has no bleeding. You
      increase the set rate.

      What else do you recommend?
    vitalSigns: { heartRate: 130, respiratoryRate: 20, spo2Percent: 100, bloodPressure: 80/46 }
    options:
      - text: Hydroxocobalamin, lowering FiO₂ to 0.40
        points: -1
        feedback: The antidote is right, but a high PaO₂ is what clears carbon monoxide.
        caseUpdate: Her pressure improves. The physician returns FiO₂ to 1.0.
      - text: Sodium bicarbonate, keeping FiO₂ at 1.0
        points: -1
        feedback: A buffer does not restore the cells' use of oxygen.
        caseUpdate: Lactate keeps rising until hydroxocobalamin is given.
      - text: Sodium nitrite, keeping FiO₂ at 1.0
        points: -2
        feedback: Nitrite creates methemoglobin when carbon monoxide has already cut oxygen capacity.
        caseUpdate: The pharmacist intervenes and supplies hydroxocobalamin.
      - text: Hydroxocobalamin, keeping FiO₂ at 1.0
        points: 2
        feedback: Shock and severe lactic acidosis after an enclosed fire suggest cyanide. Her confusion is also a reason to seek advice on hyperbaric oxygen.
        caseUpdate: Her pressure improves and lactate begins to fall.
  - prompt: |
      Eight hours later, the poisoning has cleared. At the same VT, PIP has risen from 28 to
      48 and Pplat from 21 to 41 cm H₂O. Her chest is leathery and barely moves. Breath sounds
      are equal, and her radiograph and bladder pressure are normal.

      What do you recommend?
    vitalSigns: { heartRate: 118, respiratoryRate: 26, spo2Percent: 91, bloodPressure: 106/62 }
    options:
      - text: Chest escharotomy
        points: 2
        feedback: Compliance has fallen because swelling is trapped under rigid burned skin.
        caseUpdate: The incisions spread open, and Pplat falls to 23 cm H₂O.
      - text: Nebulized albuterol
        points: 0
        feedback: The gap between PIP and Pplat is unchanged, so resistance is not the cause.
        caseUpdate: Pressures stay high until the surgeon performs an escharotomy.
      - text: High-dose furosemide
        points: -2
        feedback: Her lungs are clear, and diuresis worsens burn shock.
        caseUpdate: Her blood pressure falls. The surgeon performs an escharotomy.
      - text: Bilateral chest tubes
        points: -2
        feedback: There is no evidence of pleural air or fluid.
        caseUpdate: The surgeon declines and releases the eschar.
  - prompt: |
      On day 3, PIP rises to 46 cm H₂O while Pplat is 25. Suctioning returns a few rubbery,
      soot-stained fragments, and albuterol has not helped. The right upper lobe has
      collapsed. Heated humidification is in use.

      What do you recommend?
    vitalSigns: { heartRate: 110, respiratoryRate: 24, spo2Percent: 89, bloodPressure: 118/70 }
    options:
      - text: Larger breaths to open the lobe
        points: -2
        feedback: Gas cannot pass the plug and will overstretch the rest of the lung.
        caseUpdate: Pplat rises with no benefit. Bronchoscopy later removes several casts.
      - text: A course of high-dose corticosteroid
        points: -1
        feedback: Steroids do not remove casts and add infection risk in burns.
        caseUpdate: The burn surgeon declines and performs bronchoscopy.
      - text: A change to a passive humidifier
        points: -1
        feedback: It supplies less moisture and can clog with debris.
        caseUpdate: Secretions thicken. Heated humidity is restored and bronchoscopy is performed.
      - text: Bronchoscopy to clear the airways
        points: 2
        feedback: Casts of fibrin and sloughed mucosa often need direct removal.
        caseUpdate: Branching casts are removed. The lobe reopens and PIP falls.
