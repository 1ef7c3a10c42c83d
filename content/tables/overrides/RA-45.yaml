# Section A and its works include the asthma of grid row 3.
tableId: RA-45
hash: b79ffcf00390591ae50cae85b590930e5145757656d3a0be583d6d5decf35e9f
rows:
  - heading: A2.1
    works: C2
    rows: [{ designation: A2.2 }, 3]
  - 4-6
