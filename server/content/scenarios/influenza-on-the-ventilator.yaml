id: influenza-on-the-ventilator
title: Influenza in the ICU
setting: ICU
outlineCode: DCJ.ards
caseText: >-
  A 46-year-old woman has just been intubated after 4 days of influenza. She is 64 inches
  (163 cm) tall and weighs 92 kg. Her radiograph shows bilateral opacities and a
  well-placed tube. Bedside echocardiography is normal.
steps:
  - prompt: |
      She is sedated and being manually ventilated with 100% oxygen and a PEEP valve. The
      physician asks you to set up volume control.

      Which settings do you choose?
    vitalSigns: { heartRate: 112, respiratoryRate: 20, spo2Percent: 90, bloodPressure: 118/68 }
    options:
      - text: VT 330 mL at 24/min
        points: 2
        feedback: Her predicted weight is 55 kg. This gives 6 mL/kg with a rate that preserves minute ventilation.
        caseUpdate: Her chest rises evenly, and exhalation is complete before each breath.
      - text: VT 550 mL at 14/min
        points: -2
        feedback: This uses actual weight and gives 10 mL/kg of predicted weight.
        caseUpdate: Pplat is 36 cm H₂O. The team changes to 330 mL at 24/min.
      - text: VT 330 mL at 12/min
        points: -1
        feedback: The volume is right, but 4 L/min is far too little ventilation.
        caseUpdate: PETCO₂ climbs steadily until the rate is raised to 24/min.
      - text: VT 430 mL at 18/min
        points: 1
        feedback: About 8 mL/kg is an acceptable start only if it is promptly reduced.
        caseUpdate: Over the next 2 hours she is stepped down to 330 mL at 24/min.
  - prompt: |
      She is passive on a VT of 330 mL, a PEEP of 8 cm H₂O and an FiO₂ of 0.80. PIP is 31 cm
      H₂O. The physician asks whether her lungs can safely take more pressure.

      What do you measure?
    vitalSigns: { heartRate: 108, respiratoryRate: 24, spo2Percent: 87, bloodPressure: 116/70 }
    options:
      - text: Pressure during an expiratory hold
        points: 1
        feedback: Total PEEP is useful, but the safety limit applies to the plateau.
        caseUpdate: There is no auto-PEEP. You go on to measure Pplat.
      - text: Pressure during an inspiratory hold
        points: 2
        feedback: Plateau pressure reflects alveolar stretch without the resistive part of PIP.
        caseUpdate: The pressure settles at 23 cm H₂O.
      - text: Pressure in the tube's cuff
        points: 0
        feedback: This is routine care but does not answer the question.
        caseUpdate: The cuff pressure is normal. The physician asks for a Pplat.
      - text: Maximal inspiratory pressure
        points: -1
        feedback: This tests strength, needs effort and interrupts her support.
        caseUpdate: She desaturates during the attempt. A colleague measures Pplat.
  - prompt: |
      Pplat is 23 cm H₂O on a PEEP of 8. On an FiO₂ of 0.80, pH is 7.32, PaCO₂ 48 mm Hg, HCO₃⁻
      24 mEq/L and PaO₂ 54 mm Hg.

      What do you recommend?
    vitalSigns: { heartRate: 110, respiratoryRate: 24, spo2Percent: 87, bloodPressure: 118/70 }
    options:
      - text: Hold 50 cm H₂O for 2 minutes
        points: -2
        feedback: Prolonged high-pressure recruitment increases harm.
        caseUpdate: Her pressure falls and the maneuver is stopped. After she recovers, PEEP is raised gradually.
      - text: Raise VT to 500 mL
        points: -2
        feedback: Her pH is acceptable, and larger breaths add injury.
        caseUpdate: Pplat passes 30 cm H₂O. VT is restored and PEEP is raised instead.
      - text: Raise PEEP in steps to 14 cm H₂O
        points: 2
        feedback: Shunt needs recruitment, and both Pplat and blood pressure leave room.
        caseUpdate: Saturation improves and her blood pressure holds.
      - text: Raise FiO₂ to 1.0 and keep the PEEP
        points: 0
        feedback: This buys a little time but opens no lung.
        caseUpdate: SpO₂ gains only 2 points. PEEP is then raised to 14 cm H₂O.
  - prompt: |
      Twelve hours later, PaO₂ is 64 mm Hg on an FiO₂ of 0.70 and a PEEP of 14 cm H₂O. Pplat
      is 27 cm H₂O, and she is synchronous with the ventilator.

      What should be added?
    vitalSigns: { heartRate: 104, respiratoryRate: 24, spo2Percent: 91, bloodPressure: 112/66 }
    options:
      - text: High-frequency oscillatory ventilation
        points: -2
        feedback: Routine oscillation offers no benefit and may increase mortality.
        caseUpdate: The intensivist declines and orders prone positioning.
      - text: Cannulation for ECMO
        points: -1
        feedback: She has not yet had a simpler, proven treatment.
        caseUpdate: The ECMO center advises prone positioning first.
      - text: Prone positioning for 16 hours
        points: 2
        feedback: With a PaO₂/FiO₂ of 91, long prone sessions improve survival.
        caseUpdate: You record the tube at 21 cm and manage her head during the turn.
      - text: Inhaled nitric oxide at 20 ppm
        points: 0
        feedback: It may raise PaO₂ but does not improve survival.
        caseUpdate: The gain is small. The team turns her prone, with the tube at 21 cm.
  - prompt: |
      Just after she is turned prone, PIP jumps from 35 to 52 cm H₂O while Pplat stays at 27.
      The tube's depth is unchanged, and breath sounds are faint but equal, without wheeze.

      What do you do first?
    vitalSigns: { heartRate: 118, respiratoryRate: 24, spo2Percent: 86, bloodPressure: 124/74 }
    options:
      - text: Request needle decompression of the chest
        points: -2
        feedback: A pneumothorax would raise Pplat and make the breath sounds unequal.
        caseUpdate: Ultrasound shows lung sliding. A nurse finds the tube kinked beneath her face.
      - text: Give albuterol through the circuit
        points: 0
        feedback: Resistance is high, but the timing points to a mechanical cause.
        caseUpdate: Nothing changes until a kink in the tube is straightened.
      - text: Turn her back to supine straight away
        points: -1
        feedback: That is needed only if the airway cannot be quickly restored.
        caseUpdate: As the team gathers, a kink is found and straightened. She stays prone.
      - text: Trace the tube and pass a suction catheter
        points: 2
        feedback: A higher PIP with the same Pplat means resistance, usually a kink or secretions after a turn.
        caseUpdate: You straighten a kink beneath her face and clear thick mucus. PIP returns to 35 cm H₂O.
  - prompt: |
      After three prone sessions, she has been supine for 5 hours. PaO₂ is 84 mm Hg on an FiO₂
      of 0.40 and a PEEP of 10 cm H₂O. Pplat is 21 cm H₂O.

      What do you recommend now?
    vitalSigns: { heartRate: 88, respiratoryRate: 24, spo2Percent: 96, bloodPressure: 122/72 }
    options:
      - text: Stay supine, lighten sedation and keep VT low
        points: 2
        feedback: A supine ratio of 210 on these settings meets the criteria for ending prone sessions.
        caseUpdate: PEEP is weaned gradually. She passes a breathing trial 2 days later.
      - text: Extubate now to a nasal cannula
        points: -1
        feedback: She is still sedated and has had no breathing trial.
        caseUpdate: The intensivist first lightens sedation. She is extubated 2 days later.
      - text: Drop PEEP to zero and raise VT to 550 mL
        points: -2
        feedback: This invites both collapse and overstretch in healing lungs.
        caseUpdate: She desaturates, and protective settings are restored.
      - text: Continue prone sessions until the radiograph clears
        points: 0
        feedback: Imaging lags behind recovery, and more sessions prolong deep sedation.
        caseUpdate: The team reviews her gas and ends the sessions the next day.
