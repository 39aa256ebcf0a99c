- id: cpr-advanced-airway-breath-rate
  front: How often is an intubated adult ventilated during CPR?
  back: |
    Once every 6 seconds

    Compressions continue without pausing for breaths.
- id: cpr-longest-pause
  front: How short should any pause in chest compressions be?
  back: |
    Under 10 seconds

    Coronary perfusion pressure collapses as soon as compressions stop.
- id: cpr-low-end-tidal-response
  front: PETCO₂ is 8 mm Hg during CPR, with the tube in place. What should improve first?
  back: |
    The chest compressions

    Check depth, rate and recoil, and change a tired compressor.
- id: cpr-abrupt-end-tidal-rise
  front: What does an abrupt, sustained rise in PETCO₂ during CPR suggest?
  back: |
    Return of spontaneous circulation
- id: adult-arrest-epinephrine-dose
  front: What is the epinephrine dose in adult cardiac arrest?
  back: |
    1 mg IV or intraosseous, every 3 to 5 minutes
- id: post-arrest-saturation-target
  front: What is the SpO₂ target for an adult after cardiac arrest?
  back: |
    90 to 98%

    Use 100% oxygen until saturation can be measured reliably.
- id: post-arrest-carbon-dioxide-target
  front: What is the PaCO₂ target after cardiac arrest?
  back: |
    35 to 45 mm Hg

    Hypocapnia constricts cerebral vessels.
- id: post-arrest-temperature-control
  front: What temperature is maintained in an adult who stays unresponsive after an arrest?
  back: |
    32 to 37.5 °C, for at least 36 hours
- id: adult-choking-sequence
  front: How is severe choking relieved in a responsive adult?
  back: |
    5 back blows, then 5 abdominal thrusts, repeated

    Start CPR if the person becomes unresponsive.
- id: rapid-response-activation-authority
  front: Who may call the rapid response team?
  back: |
    Any staff member who is worried about a patient

    No order is needed. Many hospitals let families call too.
- id: hospital-fire-evacuation-direction
  front: Where are patients moved first when fire forces a unit to evacuate?
  back: |
    Past the smoke doors on the same floor

    Evacuation is horizontal before it is vertical.
- id: venous-air-embolism-position
  front: How is a patient with a venous air embolism positioned?
  back: |
    On the left side, head down

    Seal the entry site and give 100% oxygen.
- id: start-triage-immediate-criteria
  front: In START triage, what makes a breathing adult who cannot walk immediate (red)?
  back: |
    Rate above 30/min, no radial pulse, or not following commands

    So does breathing that starts only when the airway is opened.
- id: fire-response-sequence
  front: What does RACE stand for in a hospital fire?
  back: |
    Rescue, Alarm, Contain, Extinguish or evacuate
- id: chemical-casualty-first-step
  front: What must happen before a chemically contaminated casualty enters the ED?
  back: |
    Decontamination

    Removing the clothing takes away most of the chemical.
- id: altitude-gas-expansion-law
  front: Which gas law explains why a pneumothorax grows in flight?
  back: |
    Boyle's law

    Volume rises as pressure falls, by about a third at 8,000 ft.
- id: altitude-fio2-formula
  front: How is the FiO₂ needed at altitude estimated?
  back: |
    Current FiO₂ × current pressure ÷ pressure at altitude

    0.30 × 760 ÷ 565 mm Hg = 0.40
- id: altitude-cuff-pressure-change
  front: What happens to the pressure in an air-filled cuff as an aircraft climbs?
  back: |
    It rises

    Remove air on the climb, and replace it on the descent.
- id: airliner-cabin-oxygen-equivalent
  front: Breathing air at 8,000 ft is like breathing what oxygen concentration at sea level?
  back: |
    About 15%

    The cabin air is still 21% oxygen, but its pressure is lower.
- id: helicopter-transport-range
  front: Beyond what distance is an airplane usually preferred to a helicopter?
  back: |
    About 150 miles (240 km)
- id: transport-ventilator-backup
  front: Which backup always travels with a ventilated patient?
  back: |
    A manual resuscitator with a mask and a PEEP valve
- id: mri-cylinder-hazard
  front: Why is a steel cylinder kept out of the MRI room even between scans?
  back: |
    The magnet is always on

    It can turn the cylinder into a projectile.
