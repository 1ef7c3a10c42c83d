# Systemic poisonings, their traditional names and their general symptoms.
entries:
  - label: intoxication
    synonyms: [empoisonnement, intoxiqué, toxicité, poisoning]
    links:
      RG-1: Affections dues au plomb et à ses composés
      RG-2: causées par le mercure et ses composés
      RG-3: Intoxication professionnelle
      RG-4: Hémopathies provoquées par le benzène
      RG-4bis: Troubles gastro-intestinaux
      RG-5: nécrose du maxillaire inférieur
      RG-9: Accidents nerveux aigus
      RG-11: Intoxication professionnelle
      RG-12: intoxication
      RG-13: Intoxications professionnelles
      RG-14: intoxication
      RG-15: ['somnolence, narcose, coma', 'Cyanose, subictère', Hémoglobinurie]
      RG-20: intoxication
      RG-21: Intoxication professionnelle
      RG-22: Sulfocarbonisme professionnel
      RG-26: Intoxication professionnelle
      RG-27: Intoxication professionnelle
      RG-32: provoquées par le fluor
      RG-33: dues au béryllium et à ses composés
      RG-34:
        [
          Troubles digestifs,
          Troubles respiratoires,
          Troubles nerveux,
          Troubles généraux et vasculaires,
          abaissement significatif de l'acétylcholinestérase,
        ]
      RG-39: engendrées par le bioxyde de manganèse
      RG-50: Anémie de type hémolytique
      RG-52: Affections provoquées par le chlorure de vinyle
      RG-59: Intoxications professionnelles
      RG-61: provoquées par le cadmium et ses composés
      RG-64: Intoxication professionnelle
      RG-72: exposition à l'agent toxique
      RG-75: exposition au sélénium
      RG-84: [Syndrome ébrieux ou narcotique, encéphalopathie toxique]
      RG-89: Affection provoquée par l'halothane
      RA-8: Sulfocarbonisme professionnel
      RA-10: [intoxication, intoxications]
      RA-11:
        [
          Troubles digestifs,
          Troubles respiratoires,
          Troubles nerveux,
          Troubles généraux et vasculaires,
          abaissement significatif de l'acétylcholinestérase,
        ]
      RA-12: causées par le mercure et ses composés
      RA-13: intoxication
      RA-13bis: neutropénie franche
      RA-18: Affections dues au plomb et à ses composés
      RA-19: Hémopathies provoquées par le benzène
      RA-19bis: Troubles gastro-intestinaux
      RA-21: intoxication
      RA-23: Intoxication professionnelle
      RA-40: Intoxication professionnelle
      RA-41: Intoxications professionnelles
      RA-42: provoquées par le cadmium et ses composés
      RA-48: [Syndrome ébrieux ou narcotique, encéphalopathie toxique]
  - label: saturnisme
    synonyms: [intoxication saturnine, imprégnation saturnine, plumbism, lead poisoning]
    links:
      RG-1: Affections dues au plomb et à ses composés
      RA-18: Affections dues au plomb et à ses composés
  - label: plombémie
    synonyms: [plombémie élevée, blood lead level]
    links:
      RG-1: 'Syndrome biologique, caractérisé par une plombémie'
      RA-18: 'Syndrome biologique, caractérisé par une plombémie'
  - label: colique saturnine
    synonyms: [colique de plomb, lead colic]
    links:
      RG-1: Syndrome douloureux abdominal apyrétique avec constipation
      RA-18: Syndrome douloureux abdominal apyrétique avec constipation
  - label: hydrargyrisme
    synonyms: [hydrargyrie, mercurialisme, mercurialism]
    links:
      RG-2: causées par le mercure et ses composés
      RA-12: causées par le mercure et ses composés
  - label: benzolisme
    synonyms: [benzolism]
    links:
      RG-4: Hémopathies provoquées par le benzène
      RG-4bis: Troubles gastro-intestinaux
      RA-19: Hémopathies provoquées par le benzène
      RA-19bis: Troubles gastro-intestinaux
  - label: arsenicisme
    synonyms: [arsénicose, arsenicosis]
    links:
      RG-20: provoquées par l'arsenic et ses composés minéraux
      RA-10: provoquées par l'arsenic et ses composés minéraux
  - label: sulfocarbonisme
    synonyms: [carbon disulphide poisoning]
    links: { RG-22: Sulfocarbonisme professionnel, RA-8: Sulfocarbonisme professionnel }
  - label: manganisme
    synonyms: [manganism]
    links: { RG-39: Syndrome neurologique du type parkinsonien }
  - label: phosphorisme
    synonyms: [phosphorism]
    links: { RG-5: nécrose du maxillaire inférieur }
  - label: oxycarbonisme
    synonyms:
      [
        intoxication oxycarbonée,
        carboxyhémoglobine,
        HbCO,
        carbon monoxide poisoning,
        intoxication au CO,
      ]
    links:
      RG-12: intoxication oxycarbonnée
      RG-64: Intoxication professionnelle par l'oxyde de carbone
      RA-21: intoxication oxycarbonée
      RA-40: Intoxication professionnelle par l'oxyde de carbone
    main: { label: intoxication par l'oxyde de carbone inhalé, tables: [RG-64, RA-40] }
  - label: syndrome cholinergique
    synonyms:
      [
        syndrome anticholinestérasique,
        baisse des cholinestérases,
        inhibition de l'acétylcholinestérase,
        cholinergic syndrome,
      ]
    links:
      RG-34: l'acétylcholinestérase des globules rouges
      RA-11: l'acétylcholinestérase des globules rouges
  - label: myosis
    synonyms: [pupilles contractées, miosis]
    links: { RG-34: myosis, RA-11: myosis }
  - label: syndrome d'irradiation aiguë
    synonyms: [mal des rayons, radiation sickness]
    links: { RG-6: consécutifs à une irradiation aiguë, RA-20: consécutifs à une irradiation aiguë }
  - label: maladie radio-induite
    synonyms: [radio-induit, radiation-induced disease]
    links:
      RG-6: Affections provoquées par les rayonnements ionisants
      RA-20: Affections provoquées par les rayonnements ionisants
  - label: asthénie
    synonyms: [fatigue, asthenia]
    links:
      RG-14: asthénie
      RG-24: asthénie
      RG-33: fatigue
      RG-34: asthénie
      RG-64: asthénie
      RA-6: asthénie
      RA-11: asthénie
      RA-13: asthénie
      RA-40: asthénies
  - label: amaigrissement
    synonyms: [perte de poids, weight loss]
    links:
      RG-14: amaigrissement
      RG-33: amaigrissement
      RG-66bis: amaigrissement
      RA-13: amaigrissement
  - label: hyperthermie
    synonyms: [hyperthermia]
    links: { RG-14: hyperthermie, RA-13: hyperthermie }
  - label: hypersudation
    synonyms: [sueurs, transpiration excessive, excessive sweating]
    links: { RG-14: hypersudation, RG-58: sueurs profuses, RA-13: hypersudation }
