# The rowspans of column C are misplaced: C5 belongs to part I, hepatitis E included, and C7 to
# part II, as in the INRS edition of the table. A17 names its diseases, and A16 is not among them.
tableId: RA-33
hash: dbc3fc329a007adc3c7175a73d6a08a496e14bc556e8d1be6d9c3513d8614acd
rows:
  - heading: A2.1-2
    works: C5
    rows:
      - { heading: A2.3-4, rows: [3-5], condition: A6 }
      - { heading: A7, rows: [8-9], condition: A10 }
  - heading: A11
    works: C7
    rows:
      - heading: A12
        rows:
          - { rows: [13-15], condition: A17 }
          - 16
          - { rows: [18-20], condition: A21 }
      - { heading: A22, rows: [23-25], condition: A26 }
      - heading: A27
        rows:
          - { rows: [28-29], condition: A30 }
          - { rows: [{ designation: A31:A33 }, 34-35], condition: A36 }
