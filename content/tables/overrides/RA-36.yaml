# Each section has its own works.
tableId: RA-36
hash: cd6ced0891a0fe296ecda4fef5197800136f1109d48a331f99a9d1d018d6a49b
rows: [2-4]
