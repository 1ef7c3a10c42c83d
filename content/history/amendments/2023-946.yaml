decree: 2023-946
effectiveOn: 2023-10-16
changes:
  - kind: created
    articleIds:
      RG-30ter: LEGIARTI000048208082
    fr: >-
      Nouveau tableau : le cancer primitif du larynx, la dysplasie primitive de haut grade du larynx
      et le cancer primitif de l’ovaire (y compris de localisation séreuse tubaire ou péritonéale)
      dus à l’amiante sont couverts après 5 ans d’exposition, avec un délai de prise en charge de 35
      ans et une liste limitative de travaux.
    en: >-
      New table: primary laryngeal cancer, primary high-grade laryngeal dysplasia and primary
      ovarian cancer (including serous tubal and peritoneal sites) caused by asbestos are covered
      after 5 years of exposure, with a coverage delay of 35 years and a limitative list of work.
