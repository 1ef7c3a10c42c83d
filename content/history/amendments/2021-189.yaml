decree: 2021-189
effectiveOn: 2021-02-22
changes:
  - kind: amended
    articleIds:
      RA-19: LEGIARTI000043166239
    fr: >-
      Le délai de prise en charge passe de 15 à 20 ans pour le syndrome myéloprolifératif et pour
      les leucémies, désormais limitées aux leucémies aiguës myéloblastiques et lymphoblastiques
      mais sans durée minimale d’exposition (1 an auparavant) ; les syndromes myélodysplasiques
      acquis remplacent les hypercytoses, les hypoplasies et aplasies de la moelle doivent être
      irréversibles, et la liste indicative des travaux, réécrite, cite les carburants, l’emploi et
      l’entretien de moteurs et le laboratoire, mais plus les vernis, peintures et colles.
    en: >-
      The coverage delay rises from 15 to 20 years for myeloproliferative syndrome and for
      leukaemia, now limited to acute myeloblastic and lymphoblastic leukaemia but with no minimum
      exposure (formerly 1 year); acquired myelodysplastic syndromes replace hypercytosis, marrow
      hypoplasia and aplasia must be irreversible, and the rewritten indicative list of work names
      fuels, the use and maintenance of engines, and laboratory work, but no longer varnishes,
      paints and glues.
