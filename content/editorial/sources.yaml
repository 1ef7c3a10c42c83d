# `licence` is null unless the publisher or the consulted copy states one.
- id: general-tables
  kind: law
  publisher: DILA (Légifrance)
  url: https://www.legifrance.gouv.fr/codes/id/LEGISCTA000006126943/
  date: null
  title:
    fr: Code de la sécurité sociale, annexe II
    en: Social Security Code, annex II
  usage:
    fr: >-
      Texte, versions et décrets des tableaux du régime général. Données de la base LEGI, diffusées
      par SocialGouv (legi-data).
    en: >-
      Text, versions and decrees of the general scheme tables. Data from the LEGI database,
      distributed by SocialGouv (legi-data).
  licence:
    fr: Licence Ouverte 2.0
    en: Open Licence 2.0 (Etalab)

- id: agricultural-tables
  kind: law
  publisher: DILA (Légifrance)
  url: https://www.legifrance.gouv.fr/codes/id/LEGISCTA000006138457/
  date: null
  title:
    fr: Code rural et de la pêche maritime, livre VII, annexe II
    en: Rural and Maritime Fisheries Code, book VII, annex II
  usage:
    fr: >-
      Texte, versions et décrets des tableaux du régime agricole. Données de la base LEGI, diffusées
      par SocialGouv (legi-data).
    en: >-
      Text, versions and decrees of the agricultural scheme tables. Data from the LEGI database,
      distributed by SocialGouv (legi-data).
  licence:
    fr: Licence Ouverte 2.0
    en: Open Licence 2.0 (Etalab)

- id: recognition-law
  kind: law
  publisher: DILA (Légifrance)
  url: https://www.legifrance.gouv.fr/codes/id/LEGISCTA000006141639/
  date: 2026-12-03
  title:
    fr: Code de la sécurité sociale, articles L. 461-1 à L. 461-8
    en: Social Security Code, articles L. 461-1 to L. 461-8
  usage:
    fr: Conditions de la reconnaissance, présentées dans le guide.
    en: Conditions for recognition, as described in the guide.
  licence:
    fr: Licence Ouverte 2.0
    en: Open Licence 2.0 (Etalab)

- id: procedure-regulations
  kind: law
  publisher: DILA (Légifrance)
  url: https://www.legifrance.gouv.fr/codes/id/LEGISCTA000006141914/
  date: 2026-12-03
  title:
    fr: Code de la sécurité sociale, articles R. 461-1 à R. 461-10
    en: Social Security Code, articles R. 461-1 to R. 461-10
  usage:
    fr: Étapes et délais de la procédure, présentés dans le guide.
    en: Steps and time limits of the procedure, as described in the guide.
  licence:
    fr: Licence Ouverte 2.0
    en: Open Licence 2.0 (Etalab)

- id: code-archive
  kind: law
  publisher: Etalab
  url: https://github.com/etalab/codes-juridiques-francais
  date: null
  title:
    fr: Anciennes versions des codes
    en: Earlier versions of the codes
  usage:
    fr: Dates de création, anciens décrets et tableaux abrogés.
    en: Creation dates, earlier decrees and repealed tables.
  licence: null

- id: decree-archive
  kind: law
  publisher: Etalab
  url: https://github.com/etalab/lois-non-codifiees-et-reglements-francais
  date: null
  title:
    fr: Annexe du décret n° 55-806 du 17 juin 1955
    en: Annex to decree no. 55-806 of 17 June 1955
  usage:
    fr: Titres des anciens tableaux agricoles 22 bis et 31.
    en: Titles of the former agricultural tables 22 bis and 31.
  licence: null

- id: sandre
  kind: vocabulary
  publisher: Sandre
  url: https://github.com/AnthonyDEBUR/tools4DCE
  date: 2026-08-26
  title:
    fr: Référentiel des paramètres du Sandre
    en: Sandre parameter reference list
  usage:
    fr: Noms français de substances et numéros CAS. Le lien ouvre la copie consultée.
    en: French substance names and CAS numbers. The link opens the copy consulted.
  licence: null

- id: clp
  kind: vocabulary
  publisher: Union européenne (EUR-Lex)
  url: https://eur-lex.europa.eu/legal-content/FR/TXT/?uri=CELEX%3A32008R1272
  date: null
  title:
    fr: Règlement CLP (CE) n° 1272/2008, annexe VI
    en: CLP Regulation (EC) No 1272/2008, annex VI
  usage:
    fr: >-
      Sélection de numéros CAS et de noms de substances, d’après la version consolidée applicable au
      1er février 2027.
    en: >-
      A selection of CAS numbers and substance names, from the consolidated version that applies
      from 1 February 2027.
  licence:
    fr: CC BY 4.0, © Union européenne, https://eur-lex.europa.eu
    en: CC BY 4.0, © European Union, https://eur-lex.europa.eu

- id: pubchem
  kind: vocabulary
  publisher: US National Library of Medicine
  url: https://github.com/CalebBell/chemicals
  date: 2024-12-11
  title:
    fr: PubChem
    en: PubChem
  usage:
    fr: Numéros CAS, noms et synonymes, d’après l’extrait du projet chemicals (sous licence MIT).
    en: CAS numbers, names and synonyms, from the extract of the chemicals project (MIT licence).
  licence: null

- id: tsca
  kind: vocabulary
  publisher: US Environmental Protection Agency
  url: https://github.com/RaoulWolf/cleanventory.data
  date: null
  title:
    fr: Inventaire TSCA, février 2022
    en: TSCA Inventory, February 2022
  usage:
    fr: Vérification des numéros CAS. Le lien ouvre la copie consultée.
    en: Checking CAS numbers. The link opens the copy consulted.
  licence: null

- id: ephy
  kind: vocabulary
  publisher: Anses
  url: https://ephy.anses.fr/
  date: 2026-02-24
  title:
    fr: Catalogue E-Phy
    en: E-Phy catalogue
  usage:
    fr: Substances actives et noms des produits phytopharmaceutiques.
    en: Active substances and names of plant protection products.
  licence: null

- id: c3po
  kind: vocabulary
  publisher: Office français de la biodiversité
  url: https://github.com/a-maurin/phytoDB
  date: 2026-03-01
  title:
    fr: Base C3PO
    en: C3PO database
  usage:
    fr: Noms français, fonctions et numéros CAS de pesticides. Le lien ouvre la copie consultée.
    en: French names, functions and CAS numbers of pesticides. The link opens the copy consulted.
  licence: null

- id: labour-code
  kind: vocabulary
  publisher: DILA (Légifrance)
  url: https://www.legifrance.gouv.fr/codes/article_lc/LEGIARTI000049367736
  date: 2024-04-05
  title:
    fr: Code du travail, article R. 4412-149
    en: Labour Code, article R. 4412-149
  usage:
    fr: Noms et numéros CAS des substances soumises à une valeur limite d’exposition.
    en: Names and CAS numbers of substances that have an exposure limit.
  licence: null

- id: canada
  kind: vocabulary
  publisher: Ministère de la Justice du Canada
  url: https://github.com/justicecanada/laws-lois-xml
  date: 2026-08-07
  title:
    fr: Règlements canadiens DORS/2021-25 et DORS/2019-51
    en: Canadian regulations SOR/2021-25 and SOR/2019-51
  usage:
    fr: Noms français de substances, synonymes et numéros CAS.
    en: French substance names, synonyms and CAS numbers.
  licence:
    fr: Contient des informations visées par la Licence du gouvernement ouvert – Canada
    en: Contains information licensed under the Open Government Licence – Canada

- id: cnam
  kind: vocabulary
  publisher: Caisse nationale de l’assurance maladie
  url: https://github.com/indsante/schema-snds
  date: 2020-01-09
  title:
    fr: Nomenclatures des agents causaux et des syndromes
    en: Lists of causal agents and syndromes
  usage:
    fr: Noms d’agents et de maladies employés par l’Assurance Maladie.
    en: Names of agents and diseases used by the national health insurance.
  licence:
    fr: MPL-2.0 (dépôt du Health Data Hub)
    en: MPL-2.0 (Health Data Hub repository)

- id: rome
  kind: vocabulary
  publisher: France Travail
  url: https://github.com/gip-inclusion/les-emplois
  date: 2026-08-19
  title:
    fr: Répertoire opérationnel des métiers et des emplois (ROME)
    en: Directory of occupations and jobs (ROME)
  usage:
    fr: Noms de métiers. Le lien ouvre la copie consultée.
    en: Job titles. The link opens the copy consulted.
  licence: null

- id: insee
  kind: vocabulary
  publisher: Insee
  url: https://github.com/InseeFr/Lunatic
  date: null
  title:
    fr: Liste des libellés de profession (PCS)
    en: List of occupation titles (PCS)
  usage:
    fr: Noms de métiers.
    en: Job titles.
  licence:
    fr: MIT (dépôt de l’Insee)
    en: MIT (Insee repository)

- id: service-public
  kind: documentation
  publisher: DILA (Service Public)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F176
  date: 2026-12-05
  title:
    fr: Fiches pratiques de Service Public
    en: Service Public fact sheets
  usage:
    fr: Démarches, formulaires et numéros de téléphone des caisses.
    en: Procedures, forms and telephone numbers of the funds.
  licence: null

- id: inrs
  kind: documentation
  publisher: INRS
  url: https://www.inrs.fr/
  date: null
  title:
    fr: Base des tableaux des maladies professionnelles
    en: Database of occupational disease tables
  usage:
    fr: Dates et décrets antérieurs aux codes, pour quelques tableaux.
    en: Dates and decrees that precede the codes, for a few tables.
  licence: null

- id: annual-reports
  kind: documentation
  publisher: Assurance Maladie – Risques professionnels
  url: https://www.assurance-maladie.ameli.fr/qui-sommes-nous/publications-reference/assurance-maladie-risques-professionnels/rapports-annuels
  date: null
  title:
    fr: Rapports annuels sur les risques professionnels
    en: Annual reports on occupational risks
  usage:
    fr: >-
      Statistiques du régime général, le plus souvent citées d’après la presse ou un autre
      organisme. Chaque chiffre indique sa source.
    en: >-
      General scheme statistics, mostly as quoted by the press or another body. Each figure gives
      its source.
  licence: null

- id: senate
  kind: documentation
  publisher: Sénat
  url: https://senat.fr/rap/l18-111-1/l18-111-118.html
  date: null
  title:
    fr: Rapports du Sénat
    en: Senate reports
  usage:
    fr: Repères historiques et statistiques des années 2000.
    en: Historical milestones and statistics from the 2000s.
  licence: null

- id: public-domains
  kind: documentation
  publisher: DINUM
  url: https://github.com/etalab/noms-de-domaine-organismes-secteur-public
  date: 2024-12-02
  title:
    fr: Noms de domaine des organismes publics
    en: Domain names of public bodies
  usage:
    fr: Sites des caisses de MSA et des DREETS.
    en: Websites of the MSA funds and the DREETS.
  licence:
    fr: Licence Ouverte 2.0
    en: Open Licence 2.0 (Etalab)

- id: regions
  kind: documentation
  publisher: Etalab
  url: null
  date: null
  title:
    fr: Découpage administratif
    en: Administrative divisions
  usage:
    fr: Noms des régions et numéros des départements.
    en: Region names and department numbers.
  licence:
    fr: Licence Ouverte
    en: Open Licence (Etalab)
