# The only delay of the table is printed once for both cancers, like its work list.
tableId: RG-37ter
hash: 1c74c1b03570f5282b900d246257bc20650fa25841209782cc8342401a0aa081
rows:
  - { delay: B2, works: C2, rows: [2-3] }
