# The last grid row is a condition on every disease.
tableId: RA-55
hash: 6785f939e813445f3af74ca205d29ccc9701b271d226f89750a1dccb785e2a9b
rows:
  - { rows: [2-9], condition: A10 }
