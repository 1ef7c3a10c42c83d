# The heading of section A shares a cell with its first disease.
tableId: RA-22
hash: dc92c1189297f5b6a787bc69cbdbbc40da28f6ba33dd0bb70ea4a833d65d24d3
rows:
  - heading: A2.1-2
    rows: [{ designation: A2.3-4 }, 3-5]
  - 6
