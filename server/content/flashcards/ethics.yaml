- id: ethics-autonomy
  front: Which principle supports a capable patient's right to refuse treatment?
  back: |
    Autonomy

- id: ethics-beneficence
  front: Which principle is the duty to act for the patient's good?
  back: |
    Beneficence

- id: ethics-nonmaleficence
  front: Which principle is the duty to avoid causing harm?
  back: |
    Nonmaleficence

- id: ethics-justice
  front: Which principle governs the fair allocation of scarce ventilators?
  back: |
    Distributive justice

- id: ethics-veracity
  front: Which principle requires telling a patient the truth about an error?
  back: |
    Veracity

- id: ethics-double-effect
  front: Which principle permits an opioid for terminal dyspnea although it may slow breathing?
  back: |
    Double effect

    The intent is relief, and the dose is proportionate to the symptom.

- id: valid-consent-elements
  front: What three things make consent valid?
  back: |
    Capacity, adequate information and a voluntary choice

- id: decision-capacity-abilities
  front: Which four abilities make up decision-making capacity?
  back: |
    Understanding, appreciating, reasoning and expressing a choice

- id: emergency-consent-exception
  front: When may urgent treatment proceed without consent?
  back: |
    The patient cannot decide, no substitute is at hand, and no refusal is known

- id: dnr-order-scope
  front: What does a DNR order withhold?
  back: |
    CPR in a cardiac or respiratory arrest

    Other treatment continues unless separately declined.

- id: living-will-activation
  front: When does a living will guide care?
  back: |
    Only when the patient cannot make the decision

- id: substituted-judgment-standard
  front: What is substituted judgment?
  back: |
    Choosing what the patient would have chosen

- id: battery-in-health-care
  front: What is the legal term for treating a capable patient who has refused?
  back: |
    Battery

- id: negligence-elements
  front: What are the four elements of negligence?
  back: |
    Duty, breach, causation and harm

- id: sbar-components
  front: What does SBAR stand for?
  back: |
    Situation, background, assessment, recommendation

- id: closed-loop-receiver-role
  front: What does the receiver do in closed-loop communication?
  back: |
    Repeats the order and reports when it is done

- id: cus-escalation-words
  front: What are the three CUS statements for raising an alarm?
  back: |
    I am concerned. I am uncomfortable. This is a safety issue.

- id: near-miss-definition
  front: What is a near miss?
  back: |
    An error caught before it reaches the patient

    Report it so that the cause can be fixed.

- id: language-barrier-interpreter
  front: Who should interpret a consent discussion?
  back: |
    A qualified medical interpreter

    Relatives may omit or soften information.

- id: paralytic-before-ventilator-withdrawal
  front: Which drug class should wear off before a ventilator is withdrawn?
  back: |
    Neuromuscular blockers

    They hide distress and relieve none of it.
