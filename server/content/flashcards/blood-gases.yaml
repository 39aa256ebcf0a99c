- id: arterial-ph-range
  front: What is the normal arterial pH?
  back: |
    7.35 to 7.45

    Below it is acidemia, and above it is alkalemia.

- id: arterial-pco2-range
  front: What is the normal PaCO₂?
  back: |
    35 to 45 mm Hg

    It moves inversely with alveolar ventilation.

- id: arterial-bicarbonate-range
  front: What is the normal arterial HCO₃⁻?
  back: |
    22 to 26 mEq/L

- id: base-excess-range
  front: What is the normal base excess?
  back: |
    −2 to +2 mEq/L

    A more negative value means acid gained or bicarbonate lost.

- id: moderate-hypoxemia-range
  front: Which PaO₂ range is moderate hypoxemia in an adult?
  back: |
    40 to 59 mm Hg

    Mild is 60 to 79, and severe is below 40.

- id: partial-versus-full-compensation
  front: What separates full from partial compensation?
  back: |
    Whether the pH is back within 7.35 to 7.45

    PaCO₂ and HCO₃⁻ are both abnormal in either case.

- id: combined-disorder-direction
  front: PaCO₂ is high and HCO₃⁻ is low. What is the disorder?
  back: |
    Combined respiratory and metabolic acidosis

    In compensation, the two move in the same direction.

- id: acute-hypercapnia-bicarbonate-rise
  front: How much does HCO₃⁻ rise with an acute 10 mm Hg rise in PaCO₂?
  back: |
    About 1 mEq/L

    This is chemical buffering. The kidneys have not yet acted.

- id: chronic-hypercapnia-bicarbonate-rise
  front: How much does HCO₃⁻ rise with a chronic 10 mm Hg rise in PaCO₂?
  back: |
    About 3.5 to 4 mEq/L

    Renal compensation takes 3 to 5 days. Stable patients often run a little above this rule.

- id: acute-hypercapnia-ph-fall
  front: How much does pH fall with an acute 10 mm Hg rise in PaCO₂?
  back: |
    About 0.06 to 0.08

    An acute rise from 40 to 60 mm Hg gives a pH near 7.26.

- id: winters-formula-expected-pco2
  front: What PaCO₂ is expected in a metabolic acidosis?
  back: |
    1.5 × HCO₃⁻ + 8, ± 2 (Winter's formula)

    For an HCO₃⁻ of 10 mEq/L, expect 21 to 25 mm Hg.

- id: high-gap-acidosis-causes
  front: Which four groups of causes widen the anion gap?
  back: |
    Lactate, ketones, kidney failure and toxins

    Toxins include salicylate, methanol and ethylene glycol.

- id: normal-gap-acidosis-causes
  front: What commonly causes metabolic acidosis with a normal anion gap?
  back: |
    Diarrhea, large volumes of saline, renal tubular acidosis

    Chloride rises as bicarbonate falls.

- id: vomiting-acid-base-effect
  front: Which acid-base disorder follows vomiting or gastric suction?
  back: |
    Metabolic alkalosis

    Hydrogen and chloride ions are lost.

- id: salicylate-gas-pattern
  front: Which acid-base pattern suggests salicylate poisoning?
  back: |
    Respiratory alkalosis with a high-gap metabolic acidosis

    The pH may be normal while PaCO₂ and HCO₃⁻ are both very low.

- id: posthypercapnic-alkalosis-cause
  front: What happens if a chronic CO₂ retainer is ventilated to a PaCO₂ of 40 mm Hg?
  back: |
    Posthypercapnic metabolic alkalosis

    CO₂ leaves in minutes, but the retained HCO₃⁻ takes days.

- id: normal-gradient-hypoxemia
  front: Which causes of hypoxemia leave the A–a gradient normal?
  back: |
    Hypoventilation and a low inspired PO₂

    In both, alveolar PO₂ is low and the lungs transfer oxygen normally.

- id: oxygen-resistant-hypoxemia-mechanism
  front: Which mechanism of hypoxemia responds least to oxygen?
  back: |
    Shunt

    Shunted blood never meets alveolar gas.

- id: saturation-at-po2-sixty
  front: What saturation goes with a PaO₂ of 60 mm Hg in an adult?
  back: |
    About 90%

    Below this point the dissociation curve falls steeply.

- id: adult-p50
  front: What is the normal adult P50?
  back: |
    About 27 mm Hg

    It is the PO₂ at which hemoglobin is half saturated.

- id: dissociation-right-shift-causes
  front: What shifts the oxyhemoglobin curve to the right?
  back: |
    A rise in temperature, PCO₂, acidity or 2,3-DPG

    Hemoglobin then releases oxygen more easily.

- id: fetal-hemoglobin-curve-shift
  front: Which way does fetal hemoglobin shift the dissociation curve?
  back: |
    Left

    Its higher affinity helps it load oxygen at the placenta.

- id: allen-test-normal-result
  front: What result of a modified Allen test shows good collateral flow?
  back: |
    Color returns within 5 to 15 seconds

    Release only the ulnar artery.

- id: radial-puncture-needle-angle
  front: At what angle does the needle enter for a radial puncture?
  back: |
    30 to 45 degrees, bevel up

- id: air-bubble-po2-effect
  front: How does an air bubble change a sample's PO₂?
  back: |
    It moves it toward 150 mm Hg

    A low PO₂ rises, and a very high one falls.

- id: plastic-syringe-time-limit
  front: How soon should a blood gas in a plastic syringe be analyzed?
  back: |
    Within 30 minutes, kept at room temperature

    Oxygen passes through plastic, and ice does not prevent that, so sooner is better.

- id: liquid-heparin-dilution-effect
  front: What does excess liquid heparin do to PCO₂ and HCO₃⁻?
  back: |
    It lowers both by dilution

    The pH changes little.

- id: venous-gas-unusable-value
  front: Which arterial value can a venous gas never estimate?
  back: |
    PaO₂

    Venous PO₂ depends on how much oxygen the tissues took.

- id: carbon-monoxide-oximeter-reading
  front: What does a standard pulse oximeter show in carbon monoxide poisoning?
  back: |
    A falsely normal or high saturation

    It counts carboxyhemoglobin as oxyhemoglobin.

- id: carboxyhemoglobin-half-life-on-oxygen
  front: What is the half-life of carboxyhemoglobin on 100% oxygen?
  back: |
    About 60 to 90 minutes

    On room air it is about 5 hours.

- id: methemoglobin-oximeter-reading
  front: Toward what value does SpO₂ drift in severe methemoglobinemia?
  back: |
    About 85%

    It stays there whatever the PaO₂.

- id: methylene-blue-enzyme-caution
  front: Which enzyme deficiency makes methylene blue hazardous?
  back: |
    G6PD deficiency

    The drug works poorly and can cause hemolysis.

- id: cyanide-laboratory-clues
  front: Which blood gas findings suggest cyanide poisoning?
  back: |
    Severe lactic acidosis with a high venous saturation

    Oxygen is delivered, but cells cannot use it.

- id: clark-electrode-analyte
  front: What does the Clark electrode measure?
  back: |
    PO₂

    Severinghaus measures PCO₂, and Sanz measures pH.

- id: analyzer-bicarbonate-source
  front: How does a blood gas analyzer obtain HCO₃⁻?
  back: |
    It calculates it from pH and PCO₂

    An error in either one carries into the result.

- id: control-chart-trend-versus-shift
  front: How does a trend differ from a shift on a control chart?
  back: |
    A trend drifts steadily. A shift steps to a new level.

    Both are systematic errors.

- id: westgard-single-result-rejection
  front: How far out must one control result be to reject a run by itself?
  back: |
    More than 3 SD from the mean

    Under the Westgard rules, one result between 2 and 3 SD is a warning.

- id: accuracy-versus-precision
  front: How does precision differ from accuracy?
  back: |
    Precision is repeatability. Accuracy is closeness to the true value.

    An analyzer can be precisely wrong.
