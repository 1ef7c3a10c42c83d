# One work list is spread over three grid rows. The last grid row is a condition on every disease.
tableId: RG-92
hash: a1bc4b79cd969a612a9c74941a8670ee462d0d58dbdb574d848bc3d1dac93e1c
rows:
  - { works: C2:C4, rows: [2-9], condition: A10 }
