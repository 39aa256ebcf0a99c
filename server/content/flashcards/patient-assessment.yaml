- id: adult-resting-respiratory-rate
  front: What is the normal resting respiratory rate of an adult?
  back: |
    12 to 20/min

    Count while the patient is unaware, such as just after taking the pulse.

- id: normal-white-cell-count
  front: What is the normal white blood cell count?
  back: |
    4,500 to 11,000/µL

    In SI units, 4.5 to 11 × 10⁹/L.

- id: differential-left-shift
  front: What is a left shift on a white cell differential?
  back: |
    A rise in bands (immature neutrophils)

    It suggests acute bacterial infection.

- id: normal-adult-hemoglobin
  front: What is the normal adult hemoglobin?
  back: |
    Men 13.5 to 17.5 g/dL, women 12 to 16 g/dL

    Multiply by 10 for g/L.

- id: normal-platelet-count
  front: What is the normal platelet count?
  back: |
    150,000 to 400,000/µL

    Bleeding with procedures becomes a concern below about 50,000/µL.

- id: normal-serum-potassium
  front: What is the normal serum potassium?
  back: |
    3.5 to 5.0 mEq/L

    Both high and low levels cause weakness and arrhythmias.

- id: refeeding-electrolyte
  front: Which electrolyte classically falls when a starved patient is fed?
  back: |
    Phosphate

    A very low level weakens the diaphragm.

- id: bnp-rule-out-level
  front: Which BNP level makes acute heart failure unlikely?
  back: |
    Under 100 pg/mL

    Obesity can lower the result.

- id: myocardial-injury-marker
  front: Which blood test is most specific for myocardial injury?
  back: |
    Cardiac troponin

    It can be normal in the first hours, so it is repeated.

- id: acceptable-sputum-specimen
  front: Which cell counts mark a good sputum specimen?
  back: |
    Over 25 neutrophils and under 10 squamous cells per low-power field

    Many squamous cells mean saliva.

- id: pink-frothy-sputum
  front: What does pink, frothy sputum suggest?
  back: |
    Pulmonary edema

- id: putrid-sputum
  front: What does foul-smelling sputum suggest?
  back: |
    Anaerobic infection

    Think of aspiration and lung abscess.

- id: orthopnea-definition
  front: What is orthopnea?
  back: |
    Dyspnea when lying flat

    It is typical of left heart failure and diaphragm weakness.

- id: orthodeoxia-definition
  front: What is orthodeoxia?
  back: |
    Desaturation on sitting or standing up

    It occurs in hepatopulmonary syndrome and some intracardiac shunts.

- id: glasgow-coma-scale-parts
  front: What does the Glasgow Coma Scale score?
  back: |
    Eye (1–4), verbal (1–5) and motor (1–6) responses

    A total of 8 or less raises concern about airway protection.

- id: kussmaul-breathing-pattern
  front: What does Kussmaul breathing look like?
  back: |
    Deep, fast and regular

    It compensates for metabolic acidosis.

- id: cheyne-stokes-bedside-pattern
  front: Which breathing pattern swells, fades and pauses in a regular cycle?
  back: |
    Cheyne-Stokes breathing

    Think of heart failure or stroke.

- id: ataxic-breathing-pattern
  front: Which breathing pattern has random depth and unpredictable pauses?
  back: |
    Ataxic (Biot) breathing

    It points to the medulla and warns of apnea.

- id: abdominal-paradox-meaning
  front: What does it mean when the abdomen sinks during inspiration?
  back: |
    The diaphragm is weak or fatigued

- id: hoover-sign-meaning
  front: What is the Hoover sign?
  back: |
    Inward movement of the lower ribs on inspiration

    A diaphragm flattened by hyperinflation pulls the ribs in.

- id: cyanosis-threshold
  front: How much deoxygenated hemoglobin makes cyanosis visible?
  back: |
    About 5 g/dL in capillary blood

    Anemia hides cyanosis, and polycythemia brings it out early.

- id: clubbing-lung-causes
  front: Which lung diseases commonly cause clubbing?
  back: |
    Lung cancer, bronchiectasis, cystic fibrosis and pulmonary fibrosis

    COPD alone does not.

- id: pulsus-paradoxus-definition
  front: What is pulsus paradoxus?
  back: |
    A systolic fall of more than 10 mm Hg on inspiration

    It occurs in severe asthma and cardiac tamponade.

- id: trachea-in-lung-collapse
  front: Which way does the trachea move when a lung collapses behind a plug?
  back: |
    Toward the collapsed side

    Lost volume pulls. A large effusion or tension pneumothorax pushes.

- id: increased-fremitus-cause
  front: What increases tactile fremitus?
  back: |
    Consolidation with an open bronchus

    Pleural air and pleural fluid both decrease it.

- id: dull-percussion-causes
  front: What does a dull percussion note indicate?
  back: |
    Fluid or airless lung

    Effusion, consolidation and atelectasis are all dull.

- id: chest-wall-crepitus
  front: What does crackling under the skin indicate?
  back: |
    Subcutaneous emphysema

    Look for a pneumothorax or pneumomediastinum.

- id: egophony-definition
  front: What is egophony?
  back: |
    A spoken "ee" heard as "ay" through the stethoscope

    It indicates consolidated or compressed lung.

- id: fine-late-crackles-mechanism
  front: What makes fine, late inspiratory crackles?
  back: |
    Small airways snapping open

    Causes include atelectasis, edema and fibrosis.

- id: fixed-monophonic-wheeze
  front: What does a fixed, single-pitch wheeze in one area suggest?
  back: |
    One obstructed bronchus

    Think of a tumor or foreign body.

- id: third-heart-sound-meaning
  front: What does an S₃ suggest in an older adult?
  back: |
    Heart failure with volume overload

    Listen with the bell at the apex.

- id: radiograph-adequate-inspiration
  front: How many posterior ribs show above the diaphragm on a good inspiration?
  back: |
    About 9 or 10

    A shallow breath makes the heart look large and the bases hazy.

- id: cardiothoracic-ratio-limit
  front: How wide is a normal heart on a PA radiograph?
  back: |
    No more than half the width of the chest

    An AP view magnifies it.

- id: air-bronchogram-meaning
  front: What do air bronchograms indicate?
  back: |
    Open bronchi surrounded by airless alveoli

    They are typical of consolidation.

- id: kerley-b-lines-meaning
  front: What do Kerley B lines usually indicate?
  back: |
    Interstitial pulmonary edema

    They are short horizontal lines at the lateral bases.

- id: deep-sulcus-sign-meaning
  front: What does a deep sulcus sign indicate?
  back: |
    Pneumothorax in a supine patient

- id: meniscus-sign-meaning
  front: What does a blunt costophrenic angle with a meniscus indicate?
  back: |
    Pleural effusion

- id: left-heart-border-silhouette
  front: An opacity erases the left heart border. Where is it?
  back: |
    In the lingula

    On the right, the middle lobe touches the heart border.

- id: minimum-adult-urine-output
  front: What is the lowest adequate urine output for an adult?
  back: |
    About 0.5 mL/kg/h

    That is 35 mL/h at 70 kg. Less can be an early sign of low cardiac output.

- id: light-criteria-protein-ratio
  front: Which pleural fluid to serum protein ratio marks an exudate?
  back: |
    More than 0.5

    An LDH ratio above 0.6 also qualifies.

- id: tuberculin-test-measurement
  front: What is measured when a tuberculin skin test is read?
  back: |
    The width of induration at 48 to 72 hours

    Redness does not count.

- id: d-dimer-role
  front: When is a D-dimer useful in suspected pulmonary embolism?
  back: |
    To rule it out when probability is low or intermediate

    With high probability, go straight to imaging.
