- id: pipeline-working-pressure
  front: What is the working pressure of a medical gas wall outlet?
  back: |
    About 50 psig (345 kPa)

- id: pin-index-oxygen
  front: Which pin index positions identify oxygen?
  back: |
    2 and 5

    Medical air uses 1 and 5.

- id: cylinder-contents-identification
  front: What is the authority on which gas a cylinder contains?
  back: |
    Its label

    Colors differ between countries. Do not use a cylinder whose label and color disagree.

- id: cylinder-yoke-leak
  front: What is the usual cause of a leak between a yoke and a cylinder valve?
  back: |
    A missing or damaged washer

    Use one washer, and never oil or grease.

- id: bourdon-gauge-back-pressure
  front: How does a Bourdon flow gauge read when its outlet is obstructed?
  back: |
    Higher than the true flow

    It senses pressure, so it shows flow even when there is none.

- id: thorpe-tube-compensation-test
  front: How can you recognize a pressure-compensated Thorpe tube?
  back: |
    The float jumps when it is plugged in with the valve closed

- id: zone-valve-purpose
  front: What does a zone valve do?
  back: |
    It shuts off piped gas to one area

    Patients in that area need cylinders at once.

- id: blender-alarm-meaning
  front: What does a blender's continuous alarm mean?
  back: |
    One gas supply has lost pressure

    The other gas is reaching the patient unmixed.

- id: oxygen-analyzer-two-points
  front: Which two gases calibrate an oxygen analyzer?
  back: |
    Room air and 100% oxygen

- id: galvanic-cell-failure
  front: What should be done when a galvanic analyzer cannot be calibrated to 100%?
  back: |
    Replace the fuel cell

- id: concentrator-expected-purity
  front: What oxygen concentration should a home concentrator produce?
  back: |
    About 90 to 95%

    Less than 85% calls for service.

- id: liquid-oxygen-contents
  front: How are the contents of a liquid oxygen unit measured?
  back: |
    By weight

    One pound makes about 344 L of gas.

- id: alveolar-water-content
  front: How much water does saturated gas hold at 37 °C?
  back: |
    44 mg/L

- id: heated-humidifier-airway-temperature
  front: How warm should humidified gas be at an intubated patient's Y-piece?
  back: |
    34 to 41 °C, usually about 37 °C

- id: hme-minimum-output
  front: What is the minimum water output of a heat and moisture exchanger?
  back: |
    30 mg/L

- id: hme-and-air-leak
  front: How large a leak rules out a heat and moisture exchanger?
  back: |
    Exhaled volume under 70% of delivered volume

    Gas that bypasses the device cannot recharge it.

- id: hme-during-aerosol
  front: What is done with a heat and moisture exchanger during an aerosol treatment?
  back: |
    Remove or bypass it

    It traps the drug and can clog.

- id: jet-nebulizer-driving-flow
  front: What flow powers most small-volume jet nebulizers?
  back: |
    6 to 8 L/min

    Lower flows make larger particles and longer treatments.

- id: ultrasonic-amplitude-role
  front: What does the amplitude of an ultrasonic nebulizer control?
  back: |
    The amount of aerosol

    Frequency determines particle size.

- id: self-inflating-bag-high-fio2
  front: What does a self-inflating bag need to deliver nearly 100% oxygen?
  back: |
    A reservoir, kept full by 10 to 15 L/min

- id: chest-drain-tidaling
  front: What does tidaling in the water seal show?
  back: |
    The chest tube is open to the pleural space

- id: chest-drain-constant-bubbling
  front: What does constant bubbling in the water seal mean?
  back: |
    An air leak, from the patient or the system

    If it continues with a brief clamp at the chest, the leak is in the system.

- id: chest-drain-wet-suction-level
  front: What sets the suction in a wet chest drainage unit?
  back: |
    The height of water in the suction control chamber

    The usual level is 20 cm.

- id: chest-drain-during-transport
  front: How does a bubbling chest drain travel?
  back: |
    Upright, below the chest and unclamped

- id: chest-drain-broken-unit
  front: What replaces a broken chest drainage unit in an emergency?
  back: |
    A bottle of sterile water, with the tube's end 2 cm deep

- id: transcutaneous-air-leak-pattern
  front: What does a sudden PtcO₂ near 150 mm Hg with a PtcCO₂ near zero mean?
  back: |
    The sensor has lifted and is reading room air

- id: nitric-oxide-toxic-byproduct
  front: Which toxic gas forms when nitric oxide meets oxygen?
  back: |
    Nitrogen dioxide (NO₂)

    Purge an idle delivery system before connecting a patient.

- id: nitric-oxide-manual-ventilation
  front: Why must the resuscitator of a patient on nitric oxide be fed from the delivery system?
  back: |
    Sudden withdrawal causes rebound pulmonary hypertension
