id: fresh-tracheostomy
title: A fresh tracheostomy
setting: ICU
outlineCode: DCJ.perioperative
caseText: A 61-year-old man recovering from severe pneumonia returns to the ICU after a surgical tracheotomy for prolonged ventilation. He has an 8.0 mm cuffed tube with an inner cannula. His BMI is 41 kg/m². His larynx is normal, and his earlier oral intubation was easy.
steps:
  - prompt: |
      He is on volume control with an FiO₂ of 0.40. Suction, a resuscitation bag, a face mask
      and intubation equipment are in the room.

      What else should you keep at the bedside?
    vitalSigns:
      heartRate: 88
      respiratoryRate: 16
      spo2Percent: 97
      bloodPressure: 132/76
    options:
      - text: The obturator and spare 8.0 and 7.0 mm tubes
        points: 2
        feedback: A same-size tube and a smaller one cover both a routine and a difficult replacement.
        caseUpdate: The spares are placed at the head of the bed, beside a sign describing his airway.
      - text: A speaking valve and a decannulation cap
        points: -1
        feedback: Neither helps in an emergency, and either could suffocate him with the cuff inflated.
        caseUpdate: The charge therapist removes both and brings the obturator and two spare tubes.
      - text: The obturator and spare 8.0 and 9.0 mm tubes
        points: 0
        feedback: A stoma narrows once the tube is out, so the second spare should be smaller.
        caseUpdate: The charge therapist swaps the larger tube for a 7.0 mm one.
      - text: A cuffless fenestrated tube of the same size
        points: -1
        feedback: A cuffless tube would not support his ventilation.
        caseUpdate: The surgeon asks for cuffed spares in two sizes, and they are brought.
  - prompt: |
      Four hours later, a little blood-tinged fluid has stained the dressing. Exhaled and set
      volumes match. Cuff pressure measures 46 cm H₂O.

      What should you do?
    vitalSigns:
      heartRate: 90
      respiratoryRate: 16
      spo2Percent: 97
      bloodPressure: 128/74
    options:
      - text: Lower the cuff pressure to about 25 cm H₂O
        points: 2
        feedback: A pressure of 20 to 30 cm H₂O seals the airway without starving the mucosa of blood.
        caseUpdate: The cuff seals at 25 cm H₂O. The slight oozing stops by evening.
      - text: Deflate the cuff for 10 minutes of every hour
        points: -2
        feedback: Scheduled deflation loses ventilation and lets blood and secretions into the lungs.
        caseUpdate: He coughs and the low-volume alarm sounds. The cuff is reinflated to 25 cm H₂O.
      - text: Leave the cuff alone until the first tube change
        points: -1
        feedback: Days at this pressure could cause tracheal necrosis and later stenosis.
        caseUpdate: The next therapist finds the high pressure and lowers it to 25 cm H₂O.
      - text: Add air to the cuff to control the oozing
        points: -1
        feedback: Slight oozing is expected. Overinflation is reserved for major hemorrhage.
        caseUpdate: The drainage is unchanged. The surgeon has the cuff lowered to 25 cm H₂O.
  - prompt: |
      The next morning, the high-pressure alarm sounds just after he is turned. Exhaled volume
      is almost zero. You call for help, and oxygen is applied to his face and the tube.

      How should you assess the airway?
    vitalSigns:
      heartRate: 118
      respiratoryRate: 30
      spo2Percent: 89
      bloodPressure: 156/90
    options:
      - text: Remove the inner cannula and pass a suction catheter
        points: 2
        feedback: This clears the most common blockage and tests the tube's patency within seconds.
        caseUpdate: The inner cannula is clean, but the catheter meets resistance.
      - text: Measure plateau pressure with an inspiratory hold
        points: -1
        feedback: Mechanics cannot be measured when no breath is being delivered.
        caseUpdate: The ventilator aborts the maneuver. A colleague removes the inner cannula and tries a catheter.
      - text: Request a portable radiograph of the neck and chest
        points: -2
        feedback: He is not being ventilated and cannot wait for an image.
        caseUpdate: His saturation falls. A colleague removes the inner cannula and tries a catheter.
      - text: Give several forceful bag breaths through the tube
        points: -2
        feedback: If the tube is displaced, this drives gas into the neck and mediastinum.
        caseUpdate: His neck swells. A colleague stops you, removes the inner cannula and tries a catheter.
  - prompt: |
      The inner cannula is clean, and the catheter stops at the end of the tube. The capnogram
      is flat and there is crepitus in the neck. Deflating the cuff does not help.

      What should you do now?
    vitalSigns:
      heartRate: 132
      respiratoryRate: 36
      spo2Percent: 80
      bloodPressure: 168/96
    options:
      - text: Remove the tube, cover the stoma and bag by face mask
        points: 2
        feedback: The tube is outside the trachea, and his upper airway is known to be usable.
        caseUpdate: With an oral airway and two-person technique, his chest rises and a capnogram appears.
      - text: Replace the tube blindly with the smaller bedside spare
        points: -1
        feedback: Even a smaller tube is likely to follow the false passage. Oxygenate from above first.
        caseUpdate: The new tube returns no CO₂. The team removes it and ventilates by face mask.
      - text: Insert the obturator and push the tube firmly back in
        points: -2
        feedback: A day-old tract is immature, and blind pressure enlarges the false passage.
        caseUpdate: The wound bleeds and no CO₂ returns. The team removes the tube and ventilates by face mask.
      - text: Prepare for needle decompression on both sides of the chest
        points: -2
        feedback: The blocked catheter and flat capnogram place the problem at the tube.
        caseUpdate: He becomes bradycardic before the team removes the tube and ventilates by face mask.
  - prompt: |
      Face mask ventilation with the stoma covered restores his saturation. He remains dependent
      on assisted breaths. The intensivist is present, and the surgeon is 25 minutes away.

      What should you recommend?
    vitalSigns:
      heartRate: 108
      respiratoryRate: 14
      spo2Percent: 94
      bloodPressure: 142/84
    options:
      - text: Bilevel ventilation with the stoma left open
        points: -2
        feedback: Gas would escape at the neck, leaving him without reliable ventilation.
        caseUpdate: His saturation falls again. The intensivist intubates orally past the stoma.
      - text: Oral intubation with the cuff below the stoma
        points: 2
        feedback: This secures the airway and seals off the tracheal opening.
        caseUpdate: The tube passes easily and is advanced until the leak at the neck stops.
      - text: A supraglottic airway with the stoma covered
        points: 1
        feedback: It is a useful bridge, but gas can still leak through the tracheal opening.
        caseUpdate: Ventilation is adequate but leaky. The intensivist intubates orally past the stoma.
      - text: Mask ventilation until the surgeon arrives
        points: 0
        feedback: It works for now, but continued pressure inflates the stomach and the tissues of the neck.
        caseUpdate: The crepitus spreads, so the intensivist intubates orally and advances the cuff past the stoma.
  - prompt: |
      The oral tube is at 28 cm at the teeth, with a sustained capnogram. Peak pressure is 38 cm
      H₂O and left breath sounds are faint. A bronchoscope is ready at the bedside.

      What should you recommend first?
    vitalSigns:
      heartRate: 104
      respiratoryRate: 16
      spo2Percent: 91
      bloodPressure: 136/80
    options:
      - text: Raise PEEP to reopen the left lung
        points: -1
        feedback: Pressure cannot reach a lung that the tube has bypassed.
        caseUpdate: Peak pressure climbs. Bronchoscopy finds the tip in the right main bronchus, and it is drawn back.
      - text: Obtain an urgent portable chest radiograph
        points: 1
        feedback: It shows both tube depth and pneumothorax, but takes longer than the scope at hand.
        caseUpdate: The image shows a right mainstem intubation. The tube is drawn back under vision.
      - text: Decompress the left chest with a needle
        points: -2
        feedback: Pneumothorax is possible, but his blood pressure is stable and the tube is plainly deep.
        caseUpdate: The intensivist checks first, finds the tip in the right main bronchus and draws it back.
      - text: Check the tip's position with the bronchoscope
        points: 2
        feedback: The depth suggests mainstem intubation, and direct vision lets the cuff stay below the stoma.
        caseUpdate: The tip is in the right main bronchus. It is drawn back above the carina, and breath sounds become equal.
  - prompt: |
      He is stable, and a radiograph shows no pneumothorax. In the operating room, the surgeon
      finds that the trachea lies unusually deep and that the original tube barely reached it.

      Which replacement tube should you recommend?
    vitalSigns:
      heartRate: 86
      respiratoryRate: 16
      spo2Percent: 98
      bloodPressure: 126/72
    options:
      - text: A fenestrated tube of standard length
        points: -2
        feedback: The opening would lie in fresh tissue and could force gas into the neck.
        caseUpdate: The surgeon declines and places a nonfenestrated tube with extra proximal length.
      - text: A cuffed tube with extra distal length
        points: 0
        feedback: Distal length bypasses tracheal lesions but does not span a deep stoma.
        caseUpdate: The curve sits in the soft tissue. The surgeon changes to a proximal extension, which fits well.
      - text: The same tube with much tighter ties
        points: -1
        feedback: Tight ties injure the skin and cannot make a short tube reach.
        caseUpdate: The cuff bulges into the tract. The surgeon places a tube with extra proximal length.
      - text: A cuffed tube with extra proximal length
        points: 2
        feedback: The added length spans his thick neck so that the cuff sits well inside the trachea.
        caseUpdate: Bronchoscopy shows the new tube centered in the trachea. He resumes weaning the next day.
