id: first-night-after-bypass
title: First night after bypass
setting: ICU
outlineCode: DCJ.perioperative
caseText: >-
  A 69-year-old woman arrives in the ICU, intubated and sedated, after three-vessel coronary bypass
  surgery. She weighs 84 kg, with a predicted body weight of 57 kg. She has arterial and pulmonary
  artery catheters, two mediastinal drains and a left pleural drain.
steps:
  - prompt: |
      Just after the bed is raised, her arterial, pulmonary artery and central venous pressures all
      read about 15 mm Hg higher than a minute ago. The waveforms are crisp and her heart rate is
      unchanged. The transducers are on a separate pole.

      What should you do first?
    vitalSigns: { heartRate: 80, respiratoryRate: 18, spo2Percent: 99, bloodPressure: 136/80 }
    options:
      - text: Ask for a nitroglycerin infusion
        points: -2
        feedback: Treating a false reading could cause real hypotension.
        caseUpdate: The nurse notices that the transducers are low. Leveling them corrects every value.
      - text: Ask for a bolus of sedative
        points: -1
        feedback: Arousal would raise her heart rate and would not add 15 mm Hg to the CVP.
        caseUpdate: The filling pressures stay high until the nurse levels the transducers.
      - text: Perform a fast-flush test on each line
        points: 0
        feedback: This checks damping, which does not shift all pressures equally.
        caseUpdate: The responses are normal. Leveling the transducers corrects the values.
      - text: Level the transducers with the right atrium
        points: 2
        feedback: An identical jump in every pressure points to transducer height.
        caseUpdate: All three pressures return to their earlier values.
  - prompt: |
      She is on volume control at 450 mL and 18/min, with a PEEP of 5 cm H₂O and an FiO₂ of 0.40.
      She makes no efforts, and her temperature is 35.6 °C. The gas shows pH 7.51, PaCO₂ 30 mm Hg,
      PaO₂ 96 mm Hg and HCO₃⁻ 23 mEq/L.

      Which change should you recommend?
    vitalSigns: { heartRate: 82, respiratoryRate: 18, spo2Percent: 98, bloodPressure: 120/66 }
    options:
      - text: Change to pressure support
        points: -2
        feedback: She has no respiratory effort to trigger a breath.
        caseUpdate: The apnea alarm sounds. You resume volume control at 14/min.
      - text: Reduce the tidal volume to 250 mL
        points: 0
        feedback: PaCO₂ would rise, but about 4 mL/kg overshoots and invites atelectasis.
        caseUpdate: Her PaCO₂ climbs too far. You restore the volume and lower the rate instead.
      - text: Add 100 mL of dead space
        points: -1
        feedback: Added tubing is unnecessary when the set rate is the cause.
        caseUpdate: The intensivist asks you to remove it and lower the rate.
      - text: Reduce the rate to 14/min
        points: 2
        feedback: A cool, sedated patient makes little CO₂. The new rate should give 30 × 18 ÷ 14, or about 39 mm Hg.
        caseUpdate: Her pH returns to normal, and you plan to recheck it as she warms.
  - prompt: |
      Mediastinal drainage was 250 mL/h for two hours and has suddenly stopped. CVP has risen from 8
      to 20 mm Hg, pulmonary artery pressure is 32/21 mm Hg, and cardiac index is 1.5 L/min/m². The
      transducers are level. Breath sounds and airway pressures are unchanged.

      What is the most likely problem?
    vitalSigns: { heartRate: 122, respiratoryRate: 14, spo2Percent: 95, bloodPressure: 78/60 }
    options:
      - text: Tension pneumothorax
        points: -1
        feedback: It would raise airway pressure and reduce breath sounds on one side.
        caseUpdate: Ultrasound shows sliding on both sides. The nurse calls the surgeon about the drains.
      - text: Cardiac tamponade
        points: 2
        feedback: Clotted drains, high and equal filling pressures and a low output mean that blood is compressing the heart.
        caseUpdate: You and the nurse call the surgeon at once.
      - text: Vasodilation from rewarming
        points: -1
        feedback: That gives low filling pressures and a normal or high output.
        caseUpdate: A vasopressor barely moves her pressure, and the surgeon is called.
      - text: Hypovolemia from bleeding
        points: -1
        feedback: She has lost blood, but hypovolemia alone would lower the CVP.
        caseUpdate: A bolus helps only briefly, and the surgeon is called.
  - prompt: |
      Echocardiography shows clot compressing the right heart. Blood and a vasopressor are running
      while the operating room is prepared.

      How should you manage ventilation until then?
    vitalSigns: { heartRate: 126, respiratoryRate: 14, spo2Percent: 95, bloodPressure: 80/62 }
    options:
      - text: Raise PEEP to 15 cm H₂O to slow the bleeding
        points: -2
        feedback: High PEEP reduces venous return to a heart that already cannot fill.
        caseUpdate: Her systolic pressure falls to 60 mm Hg. You lower the PEEP, and she goes to surgery.
      - text: Give large, rapid breaths with a manual bag
        points: -2
        feedback: Vigorous bagging raises intrathoracic pressure and can cause arrest.
        caseUpdate: The arterial waveform shrinks until you ease off. She goes to surgery.
      - text: Keep mean airway pressure as low as practical
        points: 2
        feedback: Any extra pressure in the chest further limits cardiac filling.
        caseUpdate: You use modest breaths and minimal PEEP on the transport ventilator. Her pressure holds.
      - text: Lengthen inspiration to an I:E ratio of 1:1
        points: -1
        feedback: Oxygenation is adequate, and a longer inspiration raises mean airway pressure.
        caseUpdate: Her pressure sags. You restore the setting, and she goes to surgery.
  - prompt: |
      The clot is removed and a bleeding vessel is repaired. Six hours later she is warm and follows
      commands. Drainage is 30 mL/h and cardiac index is 2.7 L/min/m² without vasopressors. She
      triggers the ventilator on an FiO₂ of 0.40 and a PEEP of 5 cm H₂O.

      What should you recommend?
    vitalSigns: { heartRate: 86, respiratoryRate: 16, spo2Percent: 97, bloodPressure: 118/64 }
    options:
      - text: Waiting until the drains are removed
        points: 0
        feedback: Chest drains do not prevent extubation.
        caseUpdate: On rounds, the team orders a breathing trial. She passes and is extubated.
      - text: A spontaneous breathing trial
        points: 2
        feedback: She is awake, warm, stable and no longer bleeding.
        caseUpdate: She breathes comfortably for 30 minutes and is extubated.
      - text: Sedation for another 24 hours
        points: -1
        feedback: A second operation is no reason to prolong ventilation once she meets the criteria.
        caseUpdate: The surgeon asks for a breathing trial instead. She passes and is extubated.
      - text: A gradual reduction of the SIMV rate
        points: 0
        feedback: Stepwise weaning adds hours without improving safety.
        caseUpdate: After a long morning, she passes a breathing trial and is extubated.
  - prompt: |
      That evening, on 4 L/min of oxygen, she takes shallow breaths and rates her sternal pain 8 out
      of 10. Breath sounds are reduced at the left base, where the radiograph shows atelectasis. She
      is afebrile.

      What should you recommend?
    vitalSigns: { heartRate: 98, respiratoryRate: 26, spo2Percent: 91, bloodPressure: 134/72 }
    options:
      - text: Head-down drainage with chest percussion
        points: -2
        feedback: This is painful and poorly tolerated just after sternotomy, and it does not treat shallow breathing.
        caseUpdate: She cannot tolerate it. After analgesia and time in a chair, her saturation recovers.
      - text: Analgesia, then deep breathing and sitting up
        points: 2
        feedback: Relieving pain allows the deep breaths, supported cough and mobility that reopen the lung.
        caseUpdate: She coughs well while hugging a pillow and reaches 96% in the chair. She walks the next morning.
      - text: Albuterol and acetylcysteine every four hours
        points: -1
        feedback: She has neither bronchospasm nor thick secretions.
        caseUpdate: Her heart rate rises with no benefit. Analgesia and mobility clear the base by morning.
      - text: Hourly incentive spirometry on its own
        points: 0
        feedback: She cannot take a sustained deep breath through this much pain.
        caseUpdate: She manages only 400 mL until her pain is treated, and then improves steadily.
