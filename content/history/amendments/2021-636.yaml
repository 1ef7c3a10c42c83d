decree: 2021-636
effectiveOn: 2021-05-23
changes:
  - kind: created
    articleIds:
      RG-101: LEGIARTI000043527032
    fr: >-
      Nouveau tableau : le cancer primitif du rein est couvert après 10 ans d’exposition aux vapeurs
      de trichloréthylène lors du dégraissage et du nettoyage d’outils, d’appareils ou de pièces
      métalliques avant 1995, avec un délai de prise en charge de 40 ans.
    en: >-
      New table: primary kidney cancer is covered after 10 years of exposure to trichloroethylene
      vapour while degreasing and cleaning tools, equipment or metal parts before 1995, with a
      coverage delay of 40 years.
