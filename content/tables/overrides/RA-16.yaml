# A2 and A7 apply to the four diseases between them.
tableId: RA-16
hash: 79c6f2e13accd7eb1943e4be992df4a510ac6f0db83db12f7bd157f43b19f639
rows:
  - { heading: A2, rows: [3-6], condition: A7 }
  - 8
