- id: volume-control-dependent-variable
  front: In volume control, what changes when the lungs get stiffer?
  back: |
    Airway pressure rises

    VT stays the same unless the pressure limit is reached.

- id: pressure-control-dependent-variable
  front: In pressure control, what changes when the lungs get stiffer?
  back: |
    Tidal volume falls

    Set the low-volume alarms with care.

- id: pressure-support-cycle-variable
  front: What normally ends a pressure support breath?
  back: |
    Flow falling to a set percentage of its peak

    A higher percentage ends the breath sooner.

- id: assist-control-triggered-breath
  front: In assist-control, what does an extra patient effort receive?
  back: |
    A full mandatory breath

- id: simv-between-mandatory-breaths
  front: In SIMV, what happens between mandatory breaths?
  back: |
    The patient breathes spontaneously

    Pressure support may be added to those breaths.

- id: prvc-response-to-effort
  front: How does PRVC respond when strong efforts push VT above target?
  back: |
    It lowers the inspiratory pressure

    A distressed patient can end up doing most of the work.

- id: aprv-release-time-purpose
  front: Why is the release kept short in APRV?
  back: |
    To end exhalation before alveoli collapse

- id: nava-control-signal
  front: Which signal controls support in NAVA?
  back: |
    Electrical activity of the diaphragm

    Electrodes on a gastric catheter detect it.

- id: ventilator-starting-tidal-volume
  front: What is a usual starting VT for an adult without ARDS?
  back: |
    6 to 8 mL/kg predicted body weight

- id: predicted-weight-inputs
  front: Which two facts about a patient determine the target VT?
  back: |
    Height and sex

    They give predicted body weight. Lungs do not grow with body fat.

- id: ventilator-controls-for-paco2
  front: Which two settings chiefly control PaCO₂?
  back: |
    Rate and tidal volume

- id: ventilator-controls-for-pao2
  front: Which two settings chiefly control PaO₂?
  back: |
    FiO₂ and PEEP

- id: inspiratory-flow-and-expiratory-time
  front: In volume control, what does a higher flow do to expiratory time?
  back: |
    Lengthens it

    The same VT is delivered sooner, at a higher peak pressure.

- id: plateau-pressure-maneuver
  front: How is plateau pressure measured?
  back: |
    With an end-inspiratory hold in a passive patient

- id: peak-rises-plateau-unchanged
  front: PIP rises while Pplat and flow stay the same. What has changed?
  back: |
    Airway resistance has increased

    Think of secretions, bronchospasm or a bitten tube.

- id: peak-and-plateau-rise-together
  front: PIP and Pplat rise equally at the same VT and total PEEP. What has changed?
  back: |
    Compliance has decreased

    Think of edema, atelectasis, pneumothorax or mainstem intubation.

- id: ventilator-driving-pressure
  front: What is driving pressure?
  back: |
    Pplat − total PEEP

    In ARDS, aim for about 15 cm H₂O or less.

- id: time-constants-for-exhalation
  front: How many time constants does it take to exhale 95% of a breath?
  back: |
    Three

- id: transpulmonary-pressure-estimate
  front: How is transpulmonary pressure estimated at the bedside?
  back: |
    Airway pressure during a hold − esophageal pressure

    A negative end-expiratory value favors collapse.

- id: peep-effect-on-venous-return
  front: Why can a rise in PEEP lower blood pressure?
  back: |
    It reduces venous return

    The effect is greatest in hypovolemia.

- id: auto-peep-flow-sign
  front: Which waveform finding suggests auto-PEEP?
  back: |
    Expiratory flow that has not reached zero when the next breath starts

- id: auto-peep-measurement
  front: How is auto-PEEP measured?
  back: |
    End-expiratory hold: total PEEP − set PEEP

    The patient must be passive.

- id: auto-peep-most-effective-setting
  front: Which setting change usually adds the most expiratory time?
  back: |
    Lowering the rate

    Going from 20 to 12/min adds 2 seconds to every exhalation.

- id: hyperinflation-shock-first-action
  front: A ventilated patient with asthma becomes hypotensive, with equal breath sounds. What comes first?
  back: |
    Disconnect briefly and let the chest empty

    If pressure does not recover, suspect pneumothorax.

- id: copd-ventilator-paco2-goal
  front: What PaCO₂ is the goal after intubating a chronic CO₂ retainer?
  back: |
    The patient's usual level

    A PaCO₂ of 40 mm Hg would cause alkalemia.

- id: permissive-hypercapnia-brain-caution
  front: Why is permissive hypercapnia avoided in acute brain injury?
  back: |
    CO₂ dilates cerebral vessels and raises ICP

- id: pressure-volume-loop-beak
  front: What does a beak at the top of a pressure-volume loop show?
  back: |
    Overdistension

    Pressure rises with little gain in volume.

- id: volume-scalar-fails-to-return
  front: Exhaled volume is consistently less than inspired volume. What does this suggest?
  back: |
    A leak

    Check the cuff, circuit and any chest tube.

- id: scooped-pressure-scalar
  front: What does a scooped pressure curve mean in a patient working hard on volume control?
  back: |
    Flow starvation

    Raise the flow or use a pressure-targeted breath.

- id: double-triggering-hazard
  front: Why is double triggering harmful?
  back: |
    Stacked breaths deliver up to twice the set VT

- id: missed-triggers-in-copd
  front: What is the usual cause of missed triggers in COPD?
  back: |
    Auto-PEEP

    The patient must overcome trapped pressure before flow begins.

- id: auto-triggering-causes
  front: What can trigger a ventilator when the patient makes no effort?
  back: |
    Leaks, water in the circuit or cardiac oscillations

- id: ventilator-distress-unknown-cause
  front: A ventilated patient is deteriorating and the cause is unclear. What comes first?
  back: |
    Disconnect and ventilate manually with oxygen

    This separates a machine problem from a patient problem.

- id: low-pressure-alarm-meaning
  front: What do low-pressure and low-volume alarms together suggest?
  back: |
    A disconnection or large leak

- id: high-pressure-limit-effect
  front: What happens to a volume control breath at the high-pressure limit?
  back: |
    Inspiration ends early

    Part of the set VT is never delivered.

- id: ards-tidal-volume-target
  front: What is the target VT in ARDS?
  back: |
    6 mL/kg predicted body weight

    The allowed range is 4 to 8 mL/kg.

- id: ards-plateau-limit
  front: What is the Pplat goal in ARDS?
  back: |
    30 cm H₂O or less

- id: ards-oxygenation-goal
  front: What is the ARDS Network oxygenation goal?
  back: |
    PaO₂ 55 to 80 mm Hg, or SpO₂ 88 to 95%

- id: ards-severe-ratio
  front: Which PaO₂/FiO₂ defines severe ARDS?
  back: |
    100 or less

    Moderate is 101 to 200, and mild is 201 to 300.

- id: ards-maximum-set-rate
  front: What is the highest set rate in the ARDS Network protocol?
  back: |
    35/min

- id: ards-prone-threshold
  front: Below which PaO₂/FiO₂ is prone positioning recommended in ARDS?
  back: |
    150

    It applies once VT and PEEP have been optimized.

- id: ards-prone-session-length
  front: How long should a prone session last in ARDS?
  back: |
    About 16 hours or more

- id: ards-ecmo-configuration
  front: Which type of ECMO supports failed lungs when the heart is adequate?
  back: |
    Venovenous

- id: ards-inhaled-vasodilator-outcome
  front: What do inhaled vasodilators achieve in ARDS?
  back: |
    Better oxygenation for a time, with no survival benefit

- id: ards-fluid-strategy
  front: Which fluid strategy shortens ventilation in ARDS once shock has resolved?
  back: |
    Conservative: limit intake and remove the excess

- id: atelectrauma-definition
  front: What is atelectrauma?
  back: |
    Injury from alveoli opening and collapsing with each breath

    Adequate PEEP limits it.

- id: bilevel-pressure-support-level
  front: How much pressure support does bilevel 16/6 cm H₂O give?
  back: |
    10 cm H₂O

    Pressure support is IPAP − EPAP.

- id: bilevel-change-for-hypercapnia
  front: Which bilevel change lowers PaCO₂ when VT is small?
  back: |
    Raising IPAP

- id: high-pressure-limit-setting
  front: Where is the high-pressure limit usually set in volume control?
  back: |
    About 10 cm H₂O above the PIP

    A tighter limit cuts breaths short. A looser one is slow to reveal an obstruction.

- id: bilevel-copd-gas-criteria
  front: Which blood gas calls for bilevel ventilation in a COPD exacerbation?
  back: |
    pH 7.35 or less with PaCO₂ above 45 mm Hg

- id: noninvasive-reassessment-time
  front: How soon should a blood gas show a response to noninvasive ventilation?
  back: |
    Within 1 to 2 hours

    Look for a rising pH along with a falling respiratory rate.

- id: cpap-cardiac-effects
  front: How does CPAP help a failing left ventricle?
  back: |
    It lowers preload and afterload

- id: breathing-trial-duration
  front: How long does a spontaneous breathing trial last?
  back: |
    30 to 120 minutes

- id: rsbi-favorable-value
  front: Which rapid shallow breathing index favors liberation?
  back: |
    Below 105 breaths/min/L

    It is not required before a breathing trial.

- id: failed-breathing-trial-next-step
  front: What follows a failed breathing trial?
  back: |
    Comfortable support, a search for the cause, and a trial the next day

- id: inspiratory-pressure-for-liberation
  front: Which maximal inspiratory pressure suggests enough strength for liberation?
  back: |
    More negative than −20 to −30 cm H₂O

    A weak value predicts failure better than a strong one predicts success.

- id: high-risk-extubation-support
  front: Which support should follow extubation in hypercapnic COPD?
  back: |
    Immediate noninvasive ventilation

    Start it before distress appears.

- id: apparatus-dead-space-location
  front: Which part of a dual-limb circuit adds dead space?
  back: |
    Everything between the Y-piece and the patient

- id: apnea-alarm-interval
  front: What is the usual apnea alarm interval for an adult?
  back: |
    20 seconds

    Check the backup settings whenever a spontaneous mode is selected.

- id: ventilating-metabolic-acidosis
  front: What must the ventilator match after intubation in severe metabolic acidosis?
  back: |
    The patient's high minute ventilation

    A normal PaCO₂ would let the pH fall sharply.
