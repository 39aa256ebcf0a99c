id: preterm-infant-first-days
title: Born at 28 weeks
setting: NICU
outlineCode: DCJ.neonatal
caseText: >-
  A 1,100-g girl is born at 28 weeks after a rapid labor that left no time for antenatal steroids.
  She cried at birth and has just reached the NICU, where you are the respiratory therapist.
steps:
  - prompt: |
      She is breathing regularly on 30% oxygen, with grunting, flaring and retractions.

      Which support do you recommend?
    vitalSigns: { heartRate: 158, respiratoryRate: 68, spo2Percent: 89 }
    options:
      - text: An oxygen hood at 50%
        points: -1
        feedback: Oxygen alone lets the alveoli go on collapsing.
        caseUpdate: The retractions deepen, and the neonatologist orders CPAP.
      - text: High-flow cannula at 4 L/min
        points: 0
        feedback: As first support at this gestation, high flow fails more often than CPAP.
        caseUpdate: She keeps grunting and is changed to CPAP.
      - text: Nasal CPAP at 6 cm H₂O
        points: 2
        feedback: Early CPAP holds the alveoli open and spares many infants ventilation.
        caseUpdate: The grunting eases, and the SpO₂ rises to 93%.
      - text: Intubation and ventilation
        points: -1
        feedback: An infant with a good drive should have a trial of CPAP first.
        caseUpdate: The neonatologist prefers to avoid a tube and orders CPAP.
  - prompt: |
      Caffeine is started. By 2 hours she needs an FiO₂ of 0.45 on well-sealed CPAP of 7 cm H₂O.

      Which information do you ask for?
    vitalSigns: { heartRate: 168, respiratoryRate: 78, spo2Percent: 90, bloodPressure: 48/28 }
    options:
      - text: A chest radiograph and a blood gas
        points: 2
        feedback: These separate RDS from an air leak and show how well she is ventilating.
        caseUpdate: Both are obtained within minutes.
      - text: An SpO₂ after 10 minutes off CPAP
        points: -2
        feedback: Removing the pressure collapses lung that is hard to reopen.
        caseUpdate: The SpO₂ drops to 72%. CPAP is restored, and a radiograph and a gas are obtained.
      - text: A PaO₂ after breathing 100% oxygen
        points: -1
        feedback: A hyperoxia test exposes her to needless oxygen.
        caseUpdate: The neonatologist orders a radiograph and a blood gas instead.
      - text: An echocardiogram and an ECG
        points: 0
        feedback: Lung disease is far more likely than a heart defect.
        caseUpdate: The heart is normal. The team then obtains a radiograph and a blood gas.
  - prompt: |
      The lungs are small and granular, with no air leak. The pH is 7.19, PaCO₂ 65 mm Hg and HCO₃⁻ 24 mEq/L. She has now had two apneic spells that needed mask breaths.

      What do you recommend?
    vitalSigns: { heartRate: 170, respiratoryRate: 74, spo2Percent: 88, bloodPressure: 47/27 }
    options:
      - text: Raise the CPAP to 10 cm H₂O
        points: -1
        feedback: More pressure replaces neither surfactant nor missing breaths.
        caseUpdate: The spells continue. She is intubated and given surfactant.
      - text: Infuse sodium bicarbonate
        points: -2
        feedback: It raises CO₂ further and is linked to brain hemorrhage in preterm infants.
        caseUpdate: The neonatologist declines. She is intubated and given surfactant.
      - text: Give surfactant by thin catheter
        points: 1
        feedback: The drug is right, but this method depends on reliable breathing.
        caseUpdate: She becomes apneic during the setup, so she is intubated for the dose.
      - text: Intubate and give surfactant
        points: 2
        feedback: She needs surfactant for RDS, and ventilation for apnea with acidosis.
        caseUpdate: The tube's position is confirmed, and she tolerates the dose.
  - prompt: |
      She is on pressure control at 22/6 cm H₂O. Thirty minutes after the dose, the exhaled VT has risen from 5 to 10 mL. You have already weaned the FiO₂ to 0.25.

      What do you change next?
    vitalSigns: { heartRate: 152, respiratoryRate: 45, spo2Percent: 95, bloodPressure: 48/29 }
    options:
      - text: Target a VT of 5.5 mL
        points: 2
        feedback: At 5 mL/kg, volume targeting lowers the pressure as compliance improves.
        caseUpdate: The PIP falls to 15 cm H₂O over several breaths.
      - text: Nothing until the morning gas
        points: -1
        feedback: Hours at 9 mL/kg cause volutrauma and hypocapnia.
        caseUpdate: The transcutaneous PCO₂ falls to 27 mm Hg, and the team sets a 5.5-mL target.
      - text: Lower the PEEP to 2 cm H₂O
        points: -2
        feedback: This lets newly opened alveoli collapse between large breaths.
        caseUpdate: Her oxygen need rises. The PEEP is restored, with a 5.5-mL target.
      - text: Lower the set rate to 20/min
        points: 0
        feedback: Each breath would still be 9 mL/kg.
        caseUpdate: The breaths stay large until the team changes to a 5.5-mL target.
  - prompt: |
      At 14 hours she suddenly turns mottled. Breath sounds are faint on the right. The tube's depth is unchanged, a catheter passes, and exhaled CO₂ is present.

      What do you do first?
    vitalSigns: { heartRate: 94, respiratoryRate: 60, spo2Percent: 68, bloodPressure: 30/16 }
    options:
      - text: Replace the tracheal tube
        points: -1
        feedback: You have just shown that the tube is open and in the airway.
        caseUpdate: A new tube changes nothing. The neonatologist transilluminates the chest.
      - text: Wait for a chest radiograph
        points: -1
        feedback: She is too unstable to wait for an image.
        caseUpdate: The heart rate keeps falling, and the neonatologist reaches for a transilluminator.
      - text: Transilluminate the chest
        points: 2
        feedback: It can show a pneumothorax within seconds.
        caseUpdate: You dim the lights and compare the two sides.
      - text: Repeat the surfactant
        points: -2
        feedback: Surfactant deficiency does not return suddenly on one side.
        caseUpdate: The neonatologist stops you and transilluminates the chest.
  - prompt: |
      The whole right chest glows. On the left there is only a small ring around the light.

      What do you recommend?
    vitalSigns: { heartRate: 80, respiratoryRate: 60, spo2Percent: 62, bloodPressure: 27/14 }
    options:
      - text: A saline bolus of 10 mL/kg
        points: -1
        feedback: The hypotension comes from compression of the heart and veins.
        caseUpdate: Nothing improves until the right chest is aspirated and drained.
      - text: Needle aspiration of the right chest
        points: 2
        feedback: The glowing side holds air under tension.
        caseUpdate: Air is withdrawn and the heart rate recovers. A chest tube is placed.
      - text: Needle aspiration of the left chest
        points: -2
        feedback: A small ring of light is normal. This would puncture her working lung.
        caseUpdate: The team catches the error, aspirates the right side and places a chest tube.
      - text: Manual breaths at higher pressure
        points: -2
        feedback: More pressure forces more gas into the pleural space.
        caseUpdate: She worsens until the right chest is aspirated and drained.
  - prompt: |
      On day 5 the leak has sealed and the drain is out. She breathes steadily on caffeine, with a PIP of 14 cm H₂O, an FiO₂ of 0.23 and a PaCO₂ of 46 mm Hg.

      What do you recommend?
    vitalSigns: { heartRate: 150, respiratoryRate: 52, spo2Percent: 94, bloodPressure: 56/33 }
    options:
      - text: Extubate to nasal CPAP
        points: 2
        feedback: She is ready, and distending pressure protects against collapse.
        caseUpdate: She does well on CPAP and is held skin to skin that evening.
      - text: Ventilate for another week
        points: -1
        feedback: Needless ventilation raises the risk of bronchopulmonary dysplasia.
        caseUpdate: The neonatologist disagrees, and she is extubated to CPAP.
      - text: Try 4 hours of tube CPAP
        points: -1
        feedback: Long unsupported breathing through a narrow tube is exhausting.
        caseUpdate: She tires and needs a night's rest before extubation to CPAP.
      - text: Extubate to room air
        points: -1
        feedback: Her soft chest wall cannot yet hold the lungs open.
        caseUpdate: Retractions and spells return, then settle once CPAP is applied.
