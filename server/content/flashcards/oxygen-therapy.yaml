- id: oxygen-target-acutely-ill-adult
  front: What is the usual SpO₂ target for an acutely ill adult?
  back: |
    94 to 98%

    Some guidelines stop at 96%. Wean when the reading is above the ordered range.

- id: oxygen-target-hypercapnia-risk
  front: What is the SpO₂ target for a patient at risk of hypercapnia?
  back: |
    88 to 92%

    This includes COPD, obesity hypoventilation and neuromuscular disease.

- id: cannula-fio2-estimate
  front: How is an adult's FiO₂ on a nasal cannula estimated?
  back: |
    24% at 1 L/min, plus 4 points for each further liter

    4 L/min is about 36% during quiet breathing.

- id: low-flow-fio2-and-ventilation
  front: What happens to FiO₂ on a standard cannula when minute ventilation rises?
  back: |
    It falls

    More room air dilutes the same flow of oxygen.

- id: simple-mask-minimum-flow
  front: What is the minimum flow for an adult's simple mask?
  back: |
    5 L/min

    Lower flows let exhaled CO₂ collect in the mask.

- id: simple-mask-fio2-range
  front: What FiO₂ does a simple mask deliver?
  back: |
    About 0.35 to 0.50

    The flow range is 5 to 10 L/min.

- id: nonrebreather-flow-check
  front: How can you tell that a nonrebreathing mask has enough flow?
  back: |
    The bag stays partly full during inspiration

    This usually takes 10 to 15 L/min or more.

- id: nonrebreather-actual-fio2
  front: What FiO₂ does a disposable nonrebreathing mask really deliver?
  back: |
    About 0.60 to 0.80

    Room air enters around the mask and through its open port.

- id: entrainment-ratio-at-28-percent
  front: What is the air-to-oxygen ratio at 28%?
  back: |
    About 10:1

    4 L/min of oxygen gives a total flow of about 44 L/min.

- id: entrainment-ratio-at-40-percent
  front: What is the air-to-oxygen ratio at 40%?
  back: |
    About 3:1

    12 L/min of oxygen gives a total flow of about 48 L/min.

- id: entrainment-ratio-at-60-percent
  front: What is the air-to-oxygen ratio at 60%?
  back: |
    About 1:1

    One nebulizer at this setting rarely meets an adult's inspiratory demand.

- id: entrainment-back-pressure-effect
  front: How does water in the tubing affect an air-entrainment nebulizer?
  back: |
    Oxygen concentration rises and total flow falls

    Back pressure reduces the air drawn in.

- id: t-piece-mist-check
  front: What does it mean when a T-piece's mist disappears during inspiration?
  back: |
    Total flow is below the patient's demand

    Room air is being inhaled, so the FiO₂ is lower than set.

- id: high-flow-adult-starting-flow
  front: At what flow does an adult in hypoxemic failure start on a high-flow cannula?
  back: |
    40 to 60 L/min

    Adjust flow for work of breathing and FiO₂ for saturation.

- id: high-flow-prong-size
  front: How much of the nostril should a high-flow prong fill?
  back: |
    About half

    The gap lets gas escape and prevents pressure from building.

- id: high-flow-co2-clearance
  front: How does a high-flow cannula help to clear CO₂?
  back: |
    It flushes dead space in the upper airway

- id: rox-index-definition
  front: How is the ROX index calculated?
  back: |
    SpO₂ ÷ FiO₂ ÷ respiratory rate

    94 ÷ 0.50 ÷ 24 = 7.8

- id: rox-index-reassuring-value
  front: Which ROX index suggests that high flow is succeeding in pneumonia?
  back: |
    4.88 or more

    Less than 3.85 at 12 hours predicts intubation.

- id: oxygen-hazard-to-preterm-eyes
  front: Which eye injury does excess oxygen promote in preterm infants?
  back: |
    Retinopathy of prematurity

    Hyperoxia halts the growth of retinal vessels, which later regrow abnormally.

- id: one-sided-pneumonia-position
  front: Which side goes down to improve oxygenation in an adult with one-sided pneumonia?
  back: |
    The good lung

    Gravity sends blood to the ventilated side.

- id: absorption-atelectasis-mechanism
  front: Why can a high FiO₂ collapse alveoli?
  back: |
    It washes out the nitrogen that holds them open

    Blood absorbs the oxygen faster than poor ventilation replaces it.

- id: oxygen-induced-hypercapnia-mechanism
  front: What is the main reason that excess oxygen raises PaCO₂ in COPD?
  back: |
    It worsens ventilation-perfusion matching

    Hypoxic vasoconstriction is released. The Haldane effect and reduced drive add to the rise.

- id: reservoir-cannula-principle
  front: How does a reservoir cannula conserve oxygen?
  back: |
    It stores oxygen during exhalation for the next breath

    A store of about 20 mL lets a lower flow give the same saturation.

- id: oxygen-and-bleomycin
  front: Which chemotherapy drug makes a high FiO₂ especially hazardous?
  back: |
    Bleomycin

    Give only enough oxygen to correct hypoxemia.

- id: heliox-density-effect
  front: Why does heliox ease breathing through a narrowed large airway?
  back: |
    It is less dense than air

    Turbulent flow needs less driving pressure with a lighter gas.

- id: heliox-fio2-limit
  front: Above what FiO₂ does heliox lose most of its benefit?
  back: |
    About 0.40

    Too little helium remains to lower the density.

- id: long-term-oxygen-threshold
  front: Which resting values indicate long-term oxygen without any other finding?
  back: |
    PaO₂ 55 mm Hg or less, or saturation 88% or less

    Measure on room air when the patient is stable.

- id: long-term-oxygen-borderline-values
  front: When does a PaO₂ of 56 to 59 mm Hg indicate long-term oxygen?
  back: |
    With cor pulmonale, edema from heart failure or polycythemia

- id: long-term-oxygen-daily-hours
  front: How many hours a day must long-term oxygen be used to prolong life in COPD?
  back: |
    At least 15

- id: pulse-dose-setting-meaning
  front: Does a pulse-dose setting of 2 equal 2 L/min?
  back: |
    No. Settings differ from one device to another

    Titrate on the patient's own unit, at rest and walking.
