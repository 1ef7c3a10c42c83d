decree: 2025-236
effectiveOn: 2025-03-15
changes:
  - kind: amended
    articleIds:
      RA-22: LEGIARTI000051327319
    fr: >-
      Le cancer du poumon (cancer broncho-pulmonaire primitif) est couvert même sans signe de
      silicose (5 ans d’exposition, délai de prise en charge de 40 ans), la polyarthrite rhumatoïde
      et la graphitose sont ajoutées, la liste des mycobactéries qui compliquent une silicose n’est
      plus fermée, des ganglions du thorax atteints (adénopathies médiastino-hilaires) suffisent à
      caractériser une silicose chronique, et l’exposition minimale passe de 10 ans à 1 an pour les
      maladies systémiques (sclérodermie, lupus, polyarthrite), couvertes avec ou sans silicose.
    en: >-
      Primary lung cancer is covered even without signs of silicosis (5 years of exposure, coverage
      delay of 40 years), rheumatoid arthritis and graphitosis are added, the list of mycobacteria
      that complicate silicosis is no longer closed, affected mediastinal and hilar lymph nodes are
      enough to establish chronic silicosis, and the minimum exposure falls from 10 years to 1 year
      for systemic diseases (scleroderma, lupus, rheumatoid arthritis), which are covered with or
      without silicosis.
