# Two list items have no marker.
tableId: RG-2
hash: 50297e88557744d38b995c73346a925ecde4b099e8db4260d8c47986b0d97473
splitBefore:
  C2: [préparation du zinc, fabrication et réparation d'accumulateurs]
