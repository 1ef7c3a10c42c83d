# Each disease has its own works. Grid row 12 stacks the two forms of hygroma.
# A30 keeps its footnote, because section A uses the same "(*)" marker for a different note.
tableId: RG-57
hash: 7242f65a7cb4cbe78f0224e3e0d274939de96c601279aa10eff3e98f0ba2c269
rows:
  - { heading: A2 A3, rows: [4-6] }
  - heading: A8 A9
    rows:
      - 10-11
      - { designation: A12.1 A12.2, delay: B12.1 }
      - { designation: A12.1 A12.3, delay: B12.2 }
      - 13
  - { heading: A14 A15, rows: [16-19] }
  - { heading: A20 A21, rows: [22-27] }
  - { heading: A28 A29, rows: [30] }
