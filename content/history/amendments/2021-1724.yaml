decree: 2021-1724
effectiveOn: 2021-12-23
changes:
  - kind: created
    articleIds:
      RA-61: LEGIARTI000044539933
    fr: >-
      Nouveau tableau : le cancer de la prostate est couvert après 10 ans d’exposition habituelle
      aux pesticides, avec un délai de prise en charge de 40 ans et une liste indicative de travaux
      (emploi des produits, contact avec les cultures, surfaces ou animaux traités, entretien du
      matériel d’application).
    en: >-
      New table: prostate cancer is covered after 10 years of regular exposure to pesticides, with a
      coverage delay of 40 years and an indicative list of work (using the products, contact with
      treated crops, surfaces or animals, maintaining application equipment).
