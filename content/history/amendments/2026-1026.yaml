decree: 2026-1026
effectiveOn: 2026-11-06
changes:
  - kind: amended
    articleIds:
      RG-25: LEGIARTI000055060545
    fr: >-
      Le lupus (lupus érythémateux systémique) dû à la silice cristalline est ajouté aux côtés de la
      sclérodermie (A3), avec un délai de prise en charge de 15 ans et 10 ans d’exposition minimale,
      et le titre et la partie B ne se limitent plus aux poussières minérales.
    en: >-
      Lupus (systemic lupus erythematosus) caused by crystalline silica is added alongside
      scleroderma (A3), with a coverage delay of 15 years and 10 years of minimum exposure, and the
      title and part B are no longer limited to mineral dust.

  - kind: created
    articleIds:
      RG-25ter: LEGIARTI000055058930
    fr: >-
      Nouveau tableau : le cancer du poumon (cancer broncho-pulmonaire primitif, ou cancer
      bronchique) dû à la silice cristalline, comme le quartz, est couvert même sans silicose, après
      10 ans d’exposition et avec un délai de prise en charge de 40 ans, pour une liste limitative
      de travaux : mines et carrières, forage, creusement de galeries, concassage et broyage, taille
      de pierre, ardoise et poudre d’ardoise, abrasifs et poudres à nettoyer, ponçage, sciage,
      meulage, sablage, fonderie, fabrication de verre, de carborundum, de céramique (porcelaine,
      faïence) et de réfractaires, construction, entretien et démolition (BTP), calcination de
      terres à diatomées, polissage de prothèses dentaires.
    en: >-
      New table: primary lung cancer caused by crystalline silica, such as quartz, is covered even
      without silicosis, after 10 years of exposure and with a coverage delay of 40 years, for a
      limitative list of work: mines and quarries, drilling, tunnelling, crushing and milling, stone
      cutting, slate and slate powder, abrasives and scouring powders, sanding, sawing, grinding,
      sandblasting, foundries, making glass, carborundum, ceramics (porcelain, earthenware) and
      refractories, construction, maintenance and demolition, calcining diatomaceous earth,
      polishing dental prostheses.
