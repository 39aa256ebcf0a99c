id: als-at-home
title: ALS at home
setting: homeCare
outlineCode: DCJ.neurologic
caseText: You visit a 58-year-old man who was diagnosed with limb-onset amyotrophic lateral sclerosis 14 months ago. He uses a wheelchair and lives with his wife. His speech and swallowing are nearly normal, and he has no lung disease.
steps:
  - prompt: |
      He has started sleeping in a recliner. He wakes often, has morning headaches and dozes
      during the day. His lungs are clear.

      Which assessment is most useful today?
    vitalSigns:
      heartRate: 84
      respiratoryRate: 20
      spo2Percent: 95
      bloodPressure: 128/78
    options:
      - text: Peak flow before and after a bronchodilator
        points: 0
        feedback: His symptoms suggest a weak diaphragm rather than reversible obstruction.
        caseUpdate: Nothing changes. The clinic asks for vital capacity, muscle pressures and CO₂.
      - text: Vital capacity, MIP, cough flow and CO₂
        points: 2
        feedback: These measure inspiratory strength, cough and ventilation, which fail before oxygenation does.
        caseUpdate: You test him seated and repeat the vital capacity lying down.
      - text: A repeat spot SpO₂, with no more tests if normal
        points: -1
        feedback: Daytime saturation can stay normal until ventilatory failure is advanced.
        caseUpdate: His wife calls a few days later because he is sleepier. You return for full measurements.
      - text: Recording oximetry during tonight's sleep
        points: 1
        feedback: It may show nocturnal desaturation but does not measure strength or cough.
        caseUpdate: The recording shows long dips. You return to measure vital capacity, muscle pressures and CO₂.
  - prompt: |
      FVC is 54% of predicted seated and 36% supine. MIP is −34 cm H₂O, transcutaneous PCO₂ is
      49 mm Hg, and peak cough flow is 280 L/min. He wants treatment that will help him sleep.

      What should you recommend?
    vitalSigns:
      heartRate: 86
      respiratoryRate: 22
      spo2Percent: 95
      bloodPressure: 130/80
    options:
      - text: Nighttime CPAP with automatic pressure adjustment
        points: -1
        feedback: CPAP gives no inspiratory help to a weak diaphragm.
        caseUpdate: He feels smothered. The neurologist changes the order to bilevel ventilation.
      - text: Retesting when seated FVC is likely to be under 50%
        points: -1
        feedback: He already meets other criteria, and the supine fall shows marked diaphragm weakness.
        caseUpdate: His headaches worsen. The neurologist reviews the results and orders bilevel ventilation.
      - text: Nighttime oxygen at 2 L/min by nasal cannula
        points: -2
        feedback: Oxygen alone hides hypoventilation and can raise PaCO₂ dangerously.
        caseUpdate: He is confused on waking. Oxygen is stopped and bilevel ventilation is started.
      - text: Nighttime bilevel ventilation with a backup rate
        points: 2
        feedback: Orthopnea, a weak MIP and hypercapnia each support ventilation, which improves survival and quality of life.
        caseUpdate: After a few daytime practice sessions, he sleeps through the night on the ventilator.
  - prompt: |
      Six weeks later, the headaches are back. He uses a nasal mask for 8 hours a night and
      wakes with a dry mouth. The download shows large leaks during sleep, with low tidal
      volumes at the same times.

      What should you do first?
    vitalSigns:
      heartRate: 80
      respiratoryRate: 18
      spo2Percent: 95
      bloodPressure: 124/76
    options:
      - text: Fit an oronasal mask
        points: 2
        feedback: Mouth leak is wasting the pressure support. Make sure that he can release the mask or summon help.
        caseUpdate: The leak stops and tidal volumes recover. You set up a call switch and teach his wife the quick release.
      - text: Turn up the humidifier
        points: 0
        feedback: This may ease the dryness but will not restore ventilation.
        caseUpdate: His headaches continue until an oronasal mask is fitted.
      - text: Raise IPAP by 6 cm H₂O
        points: -1
        feedback: More pressure usually enlarges an uncorrected leak.
        caseUpdate: The leak wakes him more often. An oronasal mask solves it.
      - text: Request a sleeping pill
        points: -2
        feedback: A sedative can worsen hypoventilation while the leak continues.
        caseUpdate: The physician declines and asks for a change of interface. An oronasal mask works well.
  - prompt: |
      Three months later he sleeps well, but his cough is faint. Peak cough flow is 130 L/min
      alone and 155 L/min with breath stacking and an abdominal thrust. Bulbar function is still
      good.

      What should you recommend?
    vitalSigns:
      heartRate: 82
      respiratoryRate: 20
      spo2Percent: 96
      bloodPressure: 122/74
    options:
      - text: Mechanical insufflation-exsufflation
        points: 2
        feedback: Even his assisted cough is too weak to clear the airway.
        caseUpdate: His wife learns to use the device, which produces a strong cough flow.
      - text: Nebulized acetylcysteine twice daily
        points: -1
        feedback: Thinner, more plentiful secretions are a hazard without an effective cough.
        caseUpdate: He chokes on loose mucus. The drug is stopped and an insufflation-exsufflation device is ordered.
      - text: High-frequency chest wall oscillation
        points: 0
        feedback: Loosening mucus does not help him expel it.
        caseUpdate: His cough is unchanged. The clinic orders an insufflation-exsufflation device.
      - text: A handheld oscillating PEP device
        points: 0
        feedback: He lacks the expiratory strength to make it work.
        caseUpdate: He tires after three breaths. The clinic orders an insufflation-exsufflation device.
  - prompt: |
      During a winter visit he has a cold. He is alert and using his ventilator on room air,
      with a good mask seal. Coarse sounds are heard over the central airways.

      What should you do first?
    vitalSigns:
      heartRate: 102
      respiratoryRate: 24
      spo2Percent: 91
      bloodPressure: 134/82
    options:
      - text: Arrange an ambulance before trying treatment
        points: 0
        feedback: He will need hospital care if clearance fails, but the first treatment is already in the room.
        caseUpdate: While you are on the phone, his wife uses the cough device and clears thick plugs.
      - text: Raise EPAP without changing the IPAP setting
        points: -1
        feedback: This reduces pressure support and does not remove secretions.
        caseUpdate: His tidal volume falls. You restore the setting and use the cough device, which clears thick plugs.
      - text: Replace the ventilator with an oxygen cannula
        points: -2
        feedback: This removes his ventilatory support and leaves the mucus in place.
        caseUpdate: He becomes drowsy. You restart the ventilator and use the cough device, which clears thick plugs.
      - text: Give cycles of mechanically assisted coughing
        points: 2
        feedback: In neuromuscular disease, a saturation under 95% suggests mucus or hypoventilation until proved otherwise.
        caseUpdate: Several cycles bring up thick plugs, and he returns to the ventilator to rest.
  - prompt: |
      His saturation recovers and the cold passes. By spring he needs ventilation for 18 hours a
      day and has a backup ventilator and batteries. His speech is slurring. He asks what will
      happen when the mask is no longer enough.

      How should you respond?
    vitalSigns:
      heartRate: 88
      respiratoryRate: 20
      spo2Percent: 96
      bloodPressure: 126/78
    options:
      - text: Explore his wishes and arrange a planning visit
        points: 2
        feedback: He should weigh tracheostomy and comfort-focused care with his team while he can communicate easily.
        caseUpdate: With his wife and the ALS team, he chooses continued mask ventilation with palliative support and records the decision.
      - text: Explain that a tracheostomy is the required next step
        points: -1
        feedback: Invasive ventilation is one option, and the choice belongs to him.
        caseUpdate: He is alarmed. The ALS team later explains all the options, and he records his wishes.
      - text: Advise leaving that decision until an emergency arises
        points: -2
        feedback: A crisis may bring treatment that he does not want, when he can no longer say so.
        caseUpdate: His wife presses for a meeting anyway, and he records his wishes with the ALS team.
      - text: Take his wife aside and ask her to make the decision
        points: -1
        feedback: Slurred speech does not mean that he lacks capacity.
        caseUpdate: He is upset at being left out. The ALS team meets with them both, and he records his wishes.
