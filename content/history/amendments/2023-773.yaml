decree: 2023-773
effectiveOn: 2023-08-14
changes:
  - kind: created
    articleIds:
      RA-47ter: LEGIARTI000047966281
    fr: >-
      Nouveau tableau : le cancer primitif du larynx, la dysplasie primitive de haut grade du larynx
      et le cancer primitif de l’ovaire (y compris de localisation séreuse tubaire ou péritonéale)
      dus à l’amiante sont couverts après 5 ans d’exposition, avec un délai de prise en charge de 40
      ans et une liste limitative de travaux.
    en: >-
      New table: primary laryngeal cancer, primary high-grade laryngeal dysplasia and primary
      ovarian cancer (including serous tubal and peritoneal sites) caused by asbestos are covered
      after 5 years of exposure, with a coverage delay of 40 years and a limitative list of work.
