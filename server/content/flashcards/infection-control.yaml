- id: standard-precautions-scope
  front: To whom do Standard Precautions (Routine Practices in Canada) apply?
  back: |
    Every patient, in every setting

- id: airborne-precaution-diseases
  front: Which three classic infections need airborne precautions?
  back: |
    Tuberculosis, measles and varicella

    Disseminated zoster is handled like varicella.

- id: airborne-room-pressure
  front: What room does a patient on airborne precautions need?
  back: |
    A single, negative-pressure room with the door closed

- id: pertussis-precautions
  front: Which precautions does pertussis need?
  back: |
    Droplet

    They continue until 5 days of effective antibiotics have been given.

- id: contact-precaution-equipment
  front: What is worn for contact precautions?
  back: |
    Gown and gloves

    Dedicate equipment to the patient where possible.

- id: c-difficile-and-alcohol
  front: Why is alcohol rub unreliable against C. difficile?
  back: |
    Alcohol does not kill spores

    Wear gloves, and wash with soap and water.

- id: protective-environment-airflow
  front: What room protects an allogeneic stem cell recipient from fungal spores?
  back: |
    Positive pressure with HEPA-filtered air

- id: protective-equipment-donning-order
  front: In what order is protective equipment put on?
  back: |
    Gown, mask or respirator, eye protection, gloves

    Clean your hands first.

- id: respirator-removal-location
  front: Where is an N95 removed after airborne isolation care?
  back: |
    Outside the room, with the door closed

- id: respirator-seal-check-frequency
  front: How often is an N95's seal checked by its wearer?
  back: |
    Every time it is put on

    A seal check does not replace fit testing.

- id: tuberculosis-transport-mask
  front: What does a patient with infectious tuberculosis wear outside the room?
  back: |
    A surgical mask

    It catches particles at their source.

- id: reprocessing-first-step
  front: What must come before any disinfection or sterilization?
  back: |
    Cleaning

    Soil shields organisms from the process.

- id: semicritical-item-processing
  front: What is the minimum processing for an item that touches mucous membranes?
  back: |
    High-level disinfection

    Bronchoscopes and laryngoscope blades are examples.

- id: critical-item-processing
  front: What processing does an item that enters sterile tissue need?
  back: |
    Sterilization

    Biopsy forceps are an example.

- id: sterilization-best-evidence
  front: What is the best evidence that a sterilizer cycle worked?
  back: |
    A biological indicator with no growth

    Indicator tape shows only that the pack was exposed.

- id: disinfectant-contact-time
  front: What is a disinfectant's contact time?
  back: |
    How long the surface must stay wet

- id: nebulizer-rinse-water
  front: What water is used to rinse a nebulizer in the hospital?
  back: |
    Sterile water

    Tap water can carry Legionella and Pseudomonas.

- id: ventilator-circuit-change-rule
  front: When is a ventilator circuit changed?
  back: |
    When it is visibly soiled or malfunctioning

    Routine changes do not prevent pneumonia.

- id: ventilated-patient-bed-angle
  front: What bed angle reduces aspiration in a ventilated adult?
  back: |
    30 to 45°

- id: needlestick-first-aid
  front: What is the first step after a needlestick?
  back: |
    Wash with soap and water

    Then report it at once, since HIV prophylaxis works best within hours.
