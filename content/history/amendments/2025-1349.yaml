decree: 2025-1349
effectiveOn: 2025-12-29
changes:
  - kind: amended
    articleIds:
      RG-16bis: LEGIARTI000053218510
    fr: >-
      La lutte contre les incendies (pompiers) en ville, à la campagne et en espaces naturels, avec
      les formations exposantes, le déblai et le nettoyage du matériel, entre dans la liste des
      travaux pour les tumeurs de la vessie et des voies urinaires supérieures (C).
    en: >-
      Firefighting in urban, rural and natural areas, including training with exposure, clearing
      debris and cleaning equipment, joins the list of work for tumours of the bladder and upper
      urinary tract (C).

  - kind: amended
    articleIds:
      RG-30: LEGIARTI000053218499
    fr: >-
      La lutte contre les incendies (pompiers) en ville et à la campagne, avec les formations
      exposantes, le déblai et le nettoyage du matériel, ainsi que le sauvetage et le déblaiement
      après l’effondrement d’une construction, entrent dans la liste des travaux pour toutes les
      maladies de l’amiante de ce tableau.
    en: >-
      Urban and rural firefighting, including training with exposure, clearing debris and cleaning
      equipment, and rescue and clearance after a building collapse, join the list of work for all
      the asbestos diseases of this table.
