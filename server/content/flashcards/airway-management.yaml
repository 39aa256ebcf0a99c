- id: oropharyngeal-airway-sizing
  front: How is an oropharyngeal airway sized?
  back: |
    Corner of the mouth to the angle of the jaw

    Too short pushes the tongue back. Too long folds the epiglottis down.

- id: nasopharyngeal-airway-sizing
  front: How is the length of a nasopharyngeal airway chosen?
  back: |
    Tip of the nose to the earlobe or tragus

- id: airway-adjunct-with-gag-reflex
  front: Which airway adjunct suits a patient who still gags?
  back: |
    A nasopharyngeal airway

    An oral airway can cause vomiting and laryngospasm.

- id: airway-maneuver-in-neck-injury
  front: Which maneuver opens the airway when a neck injury is suspected?
  back: |
    The jaw thrust

    It lifts the tongue with little movement of the spine.

- id: sniffing-position-definition
  front: What is the sniffing position?
  back: |
    Lower neck flexed, head extended

    In obesity, ramp the torso until the ear is level with the sternal notch.

- id: mallampati-class-four-view
  front: What can be seen in a Mallampati class 4 airway?
  back: |
    Only the hard palate

- id: short-thyromental-distance
  front: Which thyromental distance predicts difficult laryngoscopy?
  back: |
    Less than about 6 cm

    There is little room in which to displace the tongue.

- id: laryngeal-mask-cuff-limit
  front: What is the highest recommended cuff pressure for a laryngeal mask?
  back: |
    60 cm H₂O

    Use the lowest pressure that seals.

- id: macintosh-blade-placement
  front: Where does the tip of a Macintosh blade go?
  back: |
    In the vallecula

    The curved blade lifts the epiglottis indirectly.

- id: miller-blade-placement
  front: How does a Miller blade expose the vocal cords?
  back: |
    It lifts the epiglottis directly

    This suits the long, floppy epiglottis of an infant.

- id: adult-endotracheal-tube-sizes
  front: What are the usual adult oral endotracheal tube sizes?
  back: |
    Women 7.0 to 7.5 mm, men 8.0 to 8.5 mm

    The size is the inner diameter.

- id: adult-endotracheal-tube-depth
  front: What is the usual depth of an adult oral tube at the teeth?
  back: |
    About 21 cm in women and 23 cm in men

    Short patients need less.

- id: endotracheal-tip-above-carina
  front: Where should the tip of an adult endotracheal tube lie?
  back: |
    About 3 to 5 cm above the carina

    Judge it with the neck in a neutral position.

- id: tube-movement-with-neck-flexion
  front: Which way does an oral tube move when the neck is flexed?
  back: |
    Toward the carina, by about 2 cm

    The tip follows the chin.

- id: intubation-attempt-time-limit
  front: How long should one intubation attempt last?
  back: |
    No more than about 30 seconds

    Stop sooner if SpO₂ or heart rate falls.

- id: tracheal-placement-confirmation
  front: What is the most reliable bedside confirmation of tracheal intubation?
  back: |
    A sustained waveform on capnography

    Misting and chest movement can occur with an esophageal tube.

- id: colorimetric-detector-colors
  front: What does a standard colorimetric CO₂ detector do on a tracheal tube?
  back: |
    Turns from purple to yellow with each exhalation

    A fixed yellow color suggests contamination with acid.

- id: bougie-classic-indication
  front: Which laryngoscopic view is the classic reason to use a bougie?
  back: |
    Only the epiglottis is visible

    Clicks over the tracheal rings suggest correct placement.

- id: cannot-intubate-cannot-oxygenate-rescue
  front: What is done when tube, mask and supraglottic airway all fail in an adult?
  back: |
    Cricothyrotomy

- id: tracheal-cuff-pressure-range
  front: What is the target pressure for a tracheal tube cuff?
  back: |
    20 to 30 cm H₂O

    Lower allows aspiration. Higher causes mucosal ischemia.

- id: murphy-eye-purpose
  front: What is the Murphy eye for?
  back: |
    It lets gas pass if the tube's tip is blocked

- id: cuff-leak-test-threshold
  front: Which cuff leak volume suggests laryngeal edema?
  back: |
    Less than about 110 mL

    Little gas can pass between the tube and a swollen larynx.

- id: steroid-timing-before-extubation
  front: After a failed cuff leak test, when is a corticosteroid given?
  back: |
    At least 4 hours before extubation

- id: post-extubation-stridor-aerosol
  front: Which aerosol is used for moderate stridor after extubation?
  back: |
    Epinephrine, racemic or standard

    Watch for rebound. Severe obstruction needs reintubation.

- id: capnogram-shark-fin-meaning
  front: What does a shark-fin capnogram indicate?
  back: |
    Expiratory airflow obstruction

    Think of bronchospasm or a partly blocked tube.

- id: capnogram-raised-baseline-meaning
  front: What does a capnogram baseline above zero indicate?
  back: |
    Rebreathing of CO₂

    Check the valves, added dead space and any CO₂ absorbent.

- id: capnogram-plateau-cleft-meaning
  front: What does a notch in the capnogram's plateau indicate?
  back: |
    An inspiratory effort

    It is called a curare cleft when paralysis is wearing off.

- id: petco2-to-paco2-normal-gap
  front: How does PETCO₂ normally compare with PaCO₂?
  back: |
    It is about 2 to 5 mm Hg lower

    The gap widens as alveolar dead space grows.

- id: tracheostomy-tract-maturation
  front: How long does a tracheostomy tract take to mature?
  back: |
    About a week, sometimes longer

    Blind reinsertion before then can create a false passage.

- id: tracheostomy-spare-tubes
  front: Which spare tubes stay with a patient who has a tracheostomy?
  back: |
    One of the same size and one a size smaller

- id: speaking-valve-cuff-rule
  front: What must be done to the cuff before a speaking valve is attached?
  back: |
    Deflate it completely

    Otherwise the patient cannot exhale.

- id: fenestrated-tube-ventilation
  front: Which inner cannula is needed to ventilate through a fenestrated tube?
  back: |
    The nonfenestrated one

    The cuff must also be inflated.

- id: foam-cuff-inflation
  front: How is a foam cuff inflated?
  back: |
    By leaving its pilot port open to air

    Never combine it with a speaking valve or cap.

- id: tracheoinnominate-bleed-first-action
  front: What is the first maneuver for massive bleeding from a tracheostomy?
  back: |
    Overinflate the cuff

    It may compress the innominate artery until the surgeon arrives.

- id: laryngectomy-ventilation-route
  front: How is a patient with a total laryngectomy ventilated?
  back: |
    Through the stoma only

    The mouth and nose no longer connect to the lungs.

- id: double-lumen-tube-purpose
  front: What is a double-lumen tube used for?
  back: |
    Isolating one lung from the other

    Uses include thoracic surgery and whole-lung lavage.
