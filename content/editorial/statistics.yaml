# A series holds figures of one definition. Figures of different series are not comparable.
- seriesId: general-compensated
  label:
    fr: Maladies professionnelles prises en charge, régime général
    en: Occupational diseases compensated, general scheme
  unit: { fr: cas, en: cases }
  note:
    fr: >-
      Chaque année vient d’une publication différente, dont la définition peut varier. Les
      confinements ont réduit l’activité en 2020, et l’Assurance Maladie juge atypique la baisse de
      2022. L’année 2023 n’est pas reprise ici.
    en: >-
      Each year comes from a different publication, whose definition may vary. Lockdowns reduced
      activity in 2020, and the national health insurance considers the 2022 decrease atypical. The
      year 2023 is not included here.
  figures:
    - { year: 2020, value: 40219, source: inrs-2020 }
    - { year: 2021, value: 47398, source: pic-2021 }
    - { year: 2022, value: 44217, source: ameli-2022 }
    - { year: 2024, value: 50598, source: actu-environnement-2024 }

- seriesId: general-musculoskeletal
  label:
    fr: Troubles musculosquelettiques (TMS) pris en charge, régime général
    en: Musculoskeletal disorders compensated, general scheme
  unit: { fr: cas, en: cases }
  note:
    fr: Ils forment la grande majorité des maladies prises en charge.
    en: They make up the great majority of compensated diseases.
  figures:
    - { year: 2019, value: 44492, source: ameli-2019 }

- seriesId: general-asbestos
  label:
    fr: Maladies liées à l’amiante prises en charge, régime général
    en: Asbestos-related diseases compensated, general scheme
  unit: { fr: cas, en: cases }
  note: null
  figures:
    - { year: 2019, value: 2881, source: ameli-2019 }

- seriesId: general-mental-disorders
  label:
    fr: Maladies psychiques reconnues, régime général
    en: Mental disorders recognised, general scheme
  unit: { fr: cas, en: cases }
  note:
    fr: Le rapport 2024 de l’Assurance Maladie utilise un autre décompte, qui n’est pas comparable.
    en: The national health insurance’s 2024 report uses a different count, which is not comparable.
  figures:
    - { year: 2020, value: 1441, source: inrs-2020 }
    - { year: 2021, value: 1566, source: pic-2021 }

- seriesId: general-deaths
  label:
    fr: Décès reconnus comme dus à une maladie professionnelle, régime général
    en: Deaths recognised as due to an occupational disease, general scheme
  unit: { fr: décès, en: deaths }
  note: null
  figures:
    - { year: 2023, value: 196, source: face-au-risque-2023 }
    - { year: 2024, value: 215, source: ma-sante-2024 }

- seriesId: agricultural-musculoskeletal
  label:
    fr: Troubles musculosquelettiques (TMS) reconnus, régime agricole
    en: Musculoskeletal disorders recognised, agricultural scheme
  unit: { fr: cas, en: cases }
  note:
    fr: Salariés et non-salariés agricoles.
    en: Agricultural employees and self-employed farmers.
  figures:
    - { year: 2014, value: 4761, source: bimsa }
    - { year: 2015, value: 4502, source: bimsa }

- seriesId: general-sick-leave
  label:
    fr: Maladies professionnelles avec arrêt de travail dans les années 2000, régime général
    en: Occupational diseases with sick leave in the 2000s, general scheme
  unit: { fr: cas, en: cases }
  note:
    fr: >-
      Les chiffres de 2006 et 2007 sont provisoires. La définition peut différer de celle des années
      récentes.
    en: >-
      The 2006 and 2007 figures are provisional. The definition may differ from that of recent
      years.
  figures:
    - { year: 2003, value: 34642, source: senate-figures }
    - { year: 2004, value: 36871, source: senate-figures }
    - { year: 2005, value: 41347, source: senate-figures }
    - { year: 2006, value: 42306, source: senate-figures }
    - { year: 2007, value: 43832, source: senate-figures }
