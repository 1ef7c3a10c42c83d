decree: 2022-573
effectiveOn: 2022-04-21
changes:
  - kind: created
    articleIds:
      RG-102: LEGIARTI000045602686
    fr: >-
      Nouveau tableau : le cancer de la prostate est couvert après 10 ans d’exposition habituelle
      aux pesticides, avec un délai de prise en charge de 40 ans et une liste limitative de travaux
      (emploi des produits, contact avec les cultures, surfaces ou animaux traités, entretien du
      matériel, fabrication, stockage, conditionnement, dépollution, gestion des déchets).
    en: >-
      New table: prostate cancer is covered after 10 years of regular exposure to pesticides, with a
      coverage delay of 40 years and a limitative list of work (using the products, contact with
      treated crops, surfaces or animals, equipment maintenance, manufacture, storage, packaging,
      decontamination, waste handling).
