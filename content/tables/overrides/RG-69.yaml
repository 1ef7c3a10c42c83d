# The lead-ins A3 and A9 govern the dash items below them, and not A7.
tableId: RG-69
hash: 530c6bc2d1a5b48deb51e65f27fd37831464be1ee7df67ae77d95341649cc648
rows:
  - heading: A2
    rows: [{ heading: A3, rows: [4-6] }, 7]
  - heading: A8
    rows: [{ heading: A9, rows: [10-12] }]
  - { heading: A13, rows: [14] }
