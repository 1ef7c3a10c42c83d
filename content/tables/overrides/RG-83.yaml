# The last grid row is a condition on every disease.
tableId: RG-83
hash: c7a02a037efa5ed894f17357dbcdaf2855634f3027e676dd8993e38bdac3683a
rows:
  - { works: C2, rows: [2-4], condition: A5 }
