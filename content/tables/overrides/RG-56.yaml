# One work list, common to every disease, is spread over several grid rows.
tableId: RG-56
hash: 3b8ea699d917f8f0938260507d8ddad5fb93886590d7911843b4bd95e2cd76c3
rows:
  - { works: C2:C3, rows: [2-3] }
