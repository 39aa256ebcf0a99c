- id: normal-central-venous-pressure
  front: What is the normal central venous pressure?
  back: |
    2 to 6 mm Hg

    It reflects right ventricular filling.

- id: normal-pulmonary-artery-pressure
  front: What is the normal pulmonary artery pressure?
  back: |
    About 25/10 mm Hg

    Systolic 15 to 30, diastolic 8 to 15 mm Hg.

- id: normal-wedge-pressure
  front: What is the normal pulmonary artery wedge pressure?
  back: |
    6 to 12 mm Hg

    Above about 18 mm Hg, pulmonary edema is likely to be hydrostatic.

- id: normal-cardiac-output
  front: What is the normal resting cardiac output of an adult?
  back: |
    4 to 8 L/min

    Heart rate × stroke volume.

- id: normal-cardiac-index
  front: What is the normal cardiac index?
  back: |
    2.5 to 4.0 L/min/m²

    Cardiac output ÷ body surface area.

- id: normal-systemic-vascular-resistance
  front: What is the normal systemic vascular resistance?
  back: |
    About 900 to 1,400 dyn·s/cm⁵

    It represents left ventricular afterload. Ranges vary by textbook.

- id: falling-mixed-venous-saturation-causes
  front: Which four changes lower mixed venous oxygen saturation?
  back: |
    Lower cardiac output, hemoglobin or SaO₂, or higher oxygen use

    The normal range is 60 to 80%.

- id: pulmonary-hypertension-threshold
  front: Which mean pulmonary artery pressure defines pulmonary hypertension?
  back: |
    Above 20 mm Hg at rest

    Older texts use 25 mm Hg.

- id: hypovolemic-shock-profile
  front: What is the hemodynamic profile of hypovolemic shock?
  back: |
    Low filling pressures, low output, high SVR

- id: cardiogenic-shock-profile
  front: What is the hemodynamic profile of cardiogenic shock?
  back: |
    High wedge pressure, low output, high SVR

- id: septic-shock-profile
  front: What is the hemodynamic profile of septic shock after fluids?
  back: |
    Low SVR with a normal or high output

- id: tamponade-pressure-pattern
  front: Which pressure pattern suggests cardiac tamponade?
  back: |
    CVP, pulmonary diastolic and wedge pressures high and nearly equal

- id: passive-leg-raise-response
  front: Which response to a passive leg raise predicts benefit from fluid?
  back: |
    Stroke volume rises by 10% or more

- id: phlebostatic-axis-location
  front: Where is the phlebostatic axis?
  back: |
    Fourth intercostal space, midway from front to back of the chest

    It marks the right atrium, where transducers are leveled.

- id: low-transducer-error
  front: How does a transducer below heart level affect the reading?
  back: |
    It reads falsely high

    About 7.4 mm Hg for every 10 cm.

- id: arterial-flush-bag-pressure
  front: To what pressure is an arterial line's flush bag inflated?
  back: |
    300 mm Hg

    This keeps about 3 mL/h flowing through the catheter.

- id: overdamped-arterial-line-error
  front: How does overdamping change an arterial pressure reading?
  back: |
    Systolic reads low and diastolic reads high

    Look for bubbles, clot or a kink.

- id: arterial-dicrotic-notch
  front: What does the dicrotic notch of an arterial waveform mark?
  back: |
    Closure of the aortic valve

- id: pulmonary-catheter-balloon-volume
  front: What is the most air that an adult pulmonary artery catheter's balloon takes?
  back: |
    1.5 mL

    Stop as soon as the wedge waveform appears.

- id: ecg-large-box-rate-method
  front: How is a regular heart rate found from an ECG strip?
  back: |
    300 ÷ large boxes between R waves

    Four large boxes give 75/min.

- id: normal-pr-interval
  front: What is the normal PR interval?
  back: |
    0.12 to 0.20 s

    Three to five small boxes.

- id: normal-qrs-duration
  front: What is the normal QRS duration?
  back: |
    Under 0.12 s

    A wider complex suggests a ventricular origin or bundle branch block.

- id: atrial-fibrillation-ecg-features
  front: Which rhythm is irregularly irregular with no P waves?
  back: |
    Atrial fibrillation

- id: mobitz-two-ecg-features
  front: Which block drops a QRS with no change in the PR interval?
  back: |
    Second-degree block, Mobitz type II

    It can progress to complete block and usually needs pacing.

- id: hyperkalemia-early-ecg-sign
  front: What is the classic early ECG sign of hyperkalemia?
  back: |
    Tall, narrow, peaked T waves

- id: inferior-ecg-leads
  front: Which ECG leads view the inferior wall?
  back: |
    II, III and aVF

    With ST elevation there, record V4R to check the right ventricle.

- id: ecg-v1-electrode-position
  front: Where is the V1 electrode placed?
  back: |
    Fourth intercostal space, right sternal border

- id: cardioversion-synchronization-purpose
  front: Why is cardioversion synchronized to the R wave?
  back: |
    To keep the shock off the T wave

    A shock during repolarization can cause ventricular fibrillation.
